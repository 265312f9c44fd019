import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.core.mail import send_mail
from django.core.management import call_command
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import Session, SignInChallenge
from accounts.sign_in_limits import CODE_LIFETIME, FAILURE_LIMIT

logger = logging.getLogger(__name__)


class EmailDeliveryError(Exception):
    """Replaces an SMTP error, whose text can contain the recipient and which Celery would log."""


# The retries span the code's lifetime.
@shared_task(
    autoretry_for=(EmailDeliveryError,),
    max_retries=24,
    retry_backoff=True,
    retry_backoff_max=30,
    retry_jitter=False,
)
def send_sign_in_email(email: str, code: str) -> None:
    body = render_to_string(
        "accounts/sign_in_email.txt",
        {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
    )
    try:
        send_mail(f"{code} is your Doormark sign-in code", body, None, [email])
    except OSError as error:
        logger.warning("Could not send a sign-in email: %s", type(error).__name__)
        if not _is_permanent_refusal(error):
            raise EmailDeliveryError from None


def _is_permanent_refusal(error: OSError) -> bool:
    """Repeated sends to a mailbox that does not exist lower the sender's reputation."""
    return isinstance(error, SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    Session.objects.filter(expires_at__lt=now).delete()
    # A challenge outlives its code until the longest limit no longer needs its history.
    SignInChallenge.objects.filter(updated_at__lt=now - FAILURE_LIMIT.window).delete()
    # The admin site's cookie sessions.
    call_command("clearsessions")
