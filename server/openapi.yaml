openapi: 3.0.3
info:
  title: Doormark API
  version: 1.0.0
  description: Address search, email sign-in, community pins and account backups.
paths:
  /health:
    get:
      operationId: getHealth
      description: Succeeds when the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
      required:
      - code
      - message
    ErrorCode:
      enum:
      - invalid_request
      - not_authenticated
      - not_found
      - method_not_allowed
      - payload_too_large
      - unsupported_media_type
      - rate_limited
      - internal_error
      - service_unavailable
      - provider_unavailable
      - incorrect_code
      - expired_code
      - too_many_attempts
      - account_deactivated
      - unknown_place
      - too_far_from_address
      - own_pin
      - already_confirmed
      - pin_already_exists
      - stale_target_pin
      - daily_limit_reached
      - unsupported_schema_version
      - too_many_places
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
