"""Normalizes typed input, for the API's serializers and the deletion page's forms."""

import unicodedata

from django.core.exceptions import ValidationError
from django.core.validators import MaxLengthValidator, validate_email
from django.utils.encoding import punycode

from accounts.constants import CODE_DIGIT_COUNT, MAX_EMAIL_LENGTH
from accounts.models import Account


def parse_email(text: str) -> str:
    """Returns the normalized form of a well-formed address that can be stored and mailed."""
    email = Account.objects.normalize_email(text)
    # Lowercasing lengthens some characters.
    MaxLengthValidator(MAX_EMAIL_LENGTH)(email)
    try:
        punycode(email.rpartition("@")[2])
    except UnicodeError as error:
        raise ValidationError(validate_email.message) from error
    return email


def parse_code(text: str) -> str:
    """Returns the ASCII digits of a typed or pasted code, such as "123 456" or "123-456"."""
    digits = [str(unicodedata.decimal(character)) for character in text if character.isdecimal()]
    if len(digits) != CODE_DIGIT_COUNT:
        raise ValidationError(f"Enter the {CODE_DIGIT_COUNT} digits of the code.")
    return "".join(digits)
