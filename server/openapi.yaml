openapi: 3.0.3
info:
  title: Doormark API
  version: 1.0.0
  description: Address search, email sign-in, community pins and account backups.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the account and its snapshots. Its pins remain, anonymized.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The token is missing, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Issues a new token for the same session. The presented token stays
        valid.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionCredentials'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The token is missing, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /auth/request:
    post:
      operationId: requestSignInCode
      description: Emails a sign-in code. The response does not reveal whether an
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is not application/json.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit admits another request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A rate limit is exceeded.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes every token of this session. Other phones stay signed in.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The token is missing, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchanges a sign-in code for a token, creating the account on first
        use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionCredentials'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request is invalid.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The account is deactivated.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is not application/json.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit admits another request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A rate limit is exceeded.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /contributions:
    post:
      operationId: createContribution
      description: Creates a pin or, with `targetPinId`, confirms or corrects the
        active one.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[ -~]{0,128}$
        description: Repeating an accepted key returns the current pin and changes
          nothing.
      tags:
      - contributions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContributionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The token is missing, expired or revoked.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is not application/json.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit admits another request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A rate limit is exceeded.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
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
  /pins:
    get:
      operationId: getPin
      description: Returns the active community pin of an address, or null.
      parameters:
      - in: query
        name: placeKey
        schema:
          type: string
          maxLength: 300
          minLength: 1
        required: true
      tags:
      - pins
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request is invalid.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /search:
    get:
      operationId: searchAddresses
      description: Finds addresses in `state`, whichever state the query names.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: The address as typed or pasted.
        required: true
      - in: query
        name: state
        schema:
          enum:
          - AK
          - AL
          - AR
          - AZ
          - CA
          - CO
          - CT
          - DC
          - DE
          - FL
          - GA
          - HI
          - IA
          - ID
          - IL
          - IN
          - KS
          - KY
          - LA
          - MA
          - MD
          - ME
          - MI
          - MN
          - MO
          - MS
          - MT
          - NC
          - ND
          - NE
          - NH
          - NJ
          - NM
          - NV
          - NY
          - OH
          - OK
          - OR
          - PA
          - RI
          - SC
          - SD
          - TN
          - TX
          - UT
          - VA
          - VT
          - WA
          - WI
          - WV
          - WY
          type: string
          minLength: 1
        description: The only state to search.
        required: true
      tags:
      - search
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request is invalid.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit admits another request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A rate limit is exceeded.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /snapshots:
    get:
      operationId: listSnapshots
      description: Lists the account's snapshots, newest first.
      tags:
      - snapshots
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SnapshotSummary'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The token is missing, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
    post:
      operationId: createSnapshot
      description: |-
        Stores a snapshot of at most 32 MiB, and evicts the oldest beyond five.

        The same content as the newest snapshot renews that one, which keeps its `id`.
      tags:
      - snapshots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SnapshotUpload'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SnapshotSummary'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The token is missing, expired or revoked.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body is not application/json.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A service that this route depends on is unavailable.
  /snapshots/{id}:
    get:
      operationId: getSnapshot
      description: Returns a snapshot with its payload, and a Content-Length for showing
        progress.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snapshots
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snapshot'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The token is missing, expired or revoked.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The resource does not exist.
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
    BackupPayload:
      type: object
      description: The user's private records. Only the app interprets them; other
        fields are stored too.
      properties:
        schemaVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
        places:
          type: array
          items: {}
          description: At most 20000 items.
        entrances:
          type: array
          items: {}
        notes:
          type: array
          items: {}
      required:
      - entrances
      - notes
      - places
      - schemaVersion
    CodeRequest:
      type: object
      description: A request body. An unknown field is an error.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
      additionalProperties: false
    CodeVerification:
      type: object
      description: A request body. An unknown field is an error.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
      additionalProperties: false
    CommunityPin:
      type: object
      properties:
        id:
          type: string
          format: uuid
        placeKey:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        label:
          type: string
          nullable: true
        confirmations:
          type: integer
        updatedAt:
          type: string
          format: date-time
      required:
      - confirmations
      - id
      - label
      - lat
      - lon
      - placeKey
      - updatedAt
    ContributionRequest:
      type: object
      description: A request body. An unknown field is an error.
      properties:
        placeKey:
          type: string
          maxLength: 300
          minLength: 1
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        label:
          type: string
          nullable: true
          maxLength: 60
        targetPinId:
          type: string
          format: uuid
          nullable: true
      required:
      - lat
      - lon
      - placeKey
      additionalProperties: false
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
      - too_far_from_address
      - own_pin
      - already_confirmed
      - pin_already_exists
      - stale_target_pin
      - daily_limit_reached
      - too_many_places
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    PinResponse:
      type: object
      properties:
        pin:
          allOf:
          - $ref: '#/components/schemas/CommunityPin'
          nullable: true
      required:
      - pin
    SearchResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        ignoredText:
          type: string
          nullable: true
          description: A typed state or ZIP that conflicts with `state`, as typed.
        unitNumber:
          type: string
          nullable: true
          description: The typed unit with its designator, such as "Apt 4B" or "#12".
        isQueryIncomplete:
          type: boolean
          description: There are no results, and the query lacks a house number or
            a whole street.
        isTruncated:
          type: boolean
          description: The provider capped its matches. A city or ZIP narrows the
            search.
      required:
      - ignoredText
      - isQueryIncomplete
      - isTruncated
      - results
      - unitNumber
    SearchResult:
      type: object
      properties:
        providerRef:
          type: string
        addressLine:
          type: string
        city:
          type: string
        stateCode:
          type: string
        postcode:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        isExactMatch:
          type: boolean
          description: False when the street or city differs from the query.
        hasCommunityPin:
          type: boolean
      required:
      - addressLine
      - city
      - hasCommunityPin
      - isExactMatch
      - lat
      - lon
      - postcode
      - providerRef
      - stateCode
    SessionCredentials:
      type: object
      properties:
        token:
          type: string
        uid:
          type: string
          format: uuid
      required:
      - token
      - uid
    Snapshot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        placeCount:
          type: integer
        schemaVersion:
          type: integer
        installationId:
          type: string
        payload:
          $ref: '#/components/schemas/BackupPayload'
      required:
      - createdAt
      - id
      - installationId
      - payload
      - placeCount
      - schemaVersion
    SnapshotSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        placeCount:
          type: integer
        schemaVersion:
          type: integer
        installationId:
          type: string
      required:
      - createdAt
      - id
      - installationId
      - placeCount
      - schemaVersion
    SnapshotUpload:
      type: object
      description: A request body. An unknown field is an error.
      properties:
        installationId:
          type: string
          maxLength: 64
        payload:
          $ref: '#/components/schemas/BackupPayload'
      required:
      - installationId
      - payload
      additionalProperties: false
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
