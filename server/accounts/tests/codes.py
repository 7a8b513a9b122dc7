import re

from django.core import mail


def read_mailed_code():
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
