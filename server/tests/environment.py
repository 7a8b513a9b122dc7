import os

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

ROOT_PRIVATE_KEY = Ed25519PrivateKey.from_private_bytes(bytes(range(32)))

TEST_ENVIRONMENT = {
    "DATABASE_URL": os.environ.get(
        "DATABASE_URL", "postgres://postgres:postgres@127.0.0.1:5432/voltspan"
    ),
    "DJANGO_DEBUG": "true",
    "SECRET_KEY": "test-secret-key",
    "PUBLIC_URL": "http://testserver",
    "ALLOWED_HOSTS": "testserver,localhost,127.0.0.1",
    "NETWORK_SECRET_KEYS": "test-network-secret-key-0000000000000000000=",
    "REDIS_URL": "",
    "EMAIL_URL": "smtp://mail.invalid:25",
    "DEFAULT_FROM_EMAIL": "Voltspan <no-reply@voltspan.test>",
    "SUPPORT_EMAIL": "support@voltspan.test",
    "ADAPTER_ROOT_PUBLIC_KEYS": ROOT_PRIVATE_KEY.public_key().public_bytes_raw().hex(),
}
