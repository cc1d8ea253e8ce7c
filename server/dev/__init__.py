"""Development tooling. Importing it fills in every setting that the environment leaves unset."""

import os

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://postgres:postgres@127.0.0.1:5432/jalon_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_NAMESPACE": "jalon_dev",
    "SECRET_KEY": "development-only-secret-key-of-32-characters",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "1025",
    "SMTP_SECURITY": "none",
    "MAIL_FROM": "Jalon <jalon@example.org>",
}

for name, value in DEFAULT_ENVIRONMENT.items():
    os.environ.setdefault(name, value)
