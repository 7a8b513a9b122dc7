import base64

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

from tests.environment import ROOT_PRIVATE_KEY
from tests.factories import SERIAL, encode_base64

ADAPTER_KEY = Ed25519PrivateKey.generate()


def build_certificate(root_key=ROOT_PRIVATE_KEY, version=1):
    public_keys = bytes(32) + ADAPTER_KEY.public_key().public_bytes_raw()
    content = bytes([version]) + SERIAL.encode() + public_keys
    return content + root_key.sign(content)


CERTIFICATE = build_certificate()


def create_proof(api_client, certificate=CERTIFICATE, signing_key=ADAPTER_KEY):
    nonce = api_client.post("/adapters/link-challenge").json()["nonce"]
    return {
        "nonce": nonce,
        "certificate": encode_base64(certificate),
        "signature": encode_base64(signing_key.sign(b"voltspan-link" + base64.b64decode(nonce))),
    }
