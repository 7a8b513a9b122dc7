from typing import Literal

from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.constants import CODE_LIFETIME_SECONDS

CodePurpose = Literal["sign_in", "deletion"]

MAIL_SUBJECTS: dict[CodePurpose, str] = {
    "sign_in": "Your Voltspan sign-in code",
    "deletion": "Your code to delete your Voltspan account",
}


# OSError includes SMTPException and socket errors.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=7, acks_late=True)
def send_code_mail(email: str, code: str, purpose: CodePurpose) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_SECONDS // 60}
    send_mail(
        subject=MAIL_SUBJECTS[purpose],
        message=render_to_string(f"accounts/{purpose}_mail.txt", context),
        from_email=None,
        recipient_list=[email],
    )
