"""Generation, hashing and e-mail text of the six-digit sign-in code."""

import hmac
import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from passlib.hash import pbkdf2_sha256

from jalon.schemas import Language
from jalon.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

MAIL_SUBJECTS: dict[Language, str] = {
    "fr": "Ton code de connexion Jalon",
    "en": "Your Jalon sign-in code",
}
MAIL_TEXTS: dict[Language, str] = {
    "fr": (
        "Ton code de connexion\u00a0: {code}\n\n"
        "Il est valable {minutes} minutes. Ne le communique à personne.\n\n"
        "Tu n’as rien demandé\u00a0? Ignore simplement ce message.\n"
    ),
    "en": (
        "Your sign-in code: {code}\n\n"
        "It is valid for {minutes} minutes. Do not share it with anyone.\n\n"
        "If you did not ask for it, you can ignore this message.\n"
    ),
}


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def format_mail_text(code: str, language: Language) -> str:
    return MAIL_TEXTS[language].format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))


def _compute_keyed_digest(settings: Settings, email: str, code: str) -> str:
    """Without SECRET_KEY, a leaked hash cannot be brute-forced over the million codes."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


async def hash_code(settings: Settings, email: str, code: str) -> str:
    return await run_in_threadpool(pbkdf2_sha256.hash, _compute_keyed_digest(settings, email, code))


async def compare_code(settings: Settings, email: str, code: str, code_hash: str) -> bool:
    digest = _compute_keyed_digest(settings, email, code)
    return await run_in_threadpool(pbkdf2_sha256.verify, digest, code_hash)
