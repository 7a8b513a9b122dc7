"""Verifies an adapter's answer to `signLinkChallenge`. The formats are in docs/protocol.md."""

import struct

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey
from django.conf import settings

from adapters.errors import InvalidCertificateError, InvalidSignatureError

# version, serial, X25519 public key, Ed25519 public key, root signature
CERTIFICATE_FORMAT = struct.Struct("B 11s 32s 32s 64s")
CERTIFICATE_VERSION = 1
NONCE_BYTES = 32
SIGNATURE_BYTES = 64
SIGNATURE_CONTEXT = b"voltspan-link"


def verify_link_proof(*, certificate: bytes, nonce: bytes, signature: bytes) -> str:
    """Returns the serial of the certified adapter that signed `nonce`."""
    if len(certificate) != CERTIFICATE_FORMAT.size:
        raise InvalidCertificateError(
            f"certificate has {len(certificate)} bytes, expected {CERTIFICATE_FORMAT.size}."
        )
    version, serial, _, adapter_public_key, root_signature = CERTIFICATE_FORMAT.unpack(certificate)
    if version != CERTIFICATE_VERSION:
        raise InvalidCertificateError(f"certificate version {version} is unsupported.")
    if not any(
        is_signature_valid(root_public_key, root_signature, certificate[:-SIGNATURE_BYTES])
        for root_public_key in settings.ADAPTER_ROOT_PUBLIC_KEYS
    ):
        raise InvalidCertificateError("certificate is not signed by a trusted root key.")
    if not is_signature_valid(adapter_public_key, signature, SIGNATURE_CONTEXT + nonce):
        raise InvalidSignatureError
    return serial.decode("ascii")


def is_signature_valid(public_key: bytes, signature: bytes, message: bytes) -> bool:
    try:
        Ed25519PublicKey.from_public_bytes(public_key).verify(signature, message)
    except InvalidSignature:
        return False
    return True
