"""The wording of the e-mail that announces a change of status."""

from collections.abc import Sequence

STATUS_NAMES = {
    "fr": {
        "eligible": "Finançable",
        "at_risk": "À risque",
        "not_eligible": "Non finançable",
        "incomplete": "Incomplet",
    },
    "en": {
        "eligible": "Eligible",
        "at_risk": "At risk",
        "not_eligible": "Not eligible",
        "incomplete": "Incomplete",
    },
}

SUBJECTS = {
    "fr": "Jalon\u00a0: de nouvelles règles changent ton verdict",
    "en": "Jalon: new rules change your verdict",
}

BODIES = {
    "fr": """Bonjour,

Les règles de finançabilité ont été mises à jour dans Jalon (version {version}), et ton verdict a \
changé.

Avant\u00a0: {previous_status}
Maintenant\u00a0: {status}

Ce qui a changé\u00a0:
{notes}

Ouvre Jalon pour voir le calcul et ce que tu peux faire.

Jalon est une application indépendante et non officielle\u00a0: c’est ton établissement qui décide.
""",
    "en": """Hello,

The funding rules in Jalon have been updated (version {version}), and your verdict has changed.

Before: {previous_status}
Now: {status}

What changed:
{notes}

Open Jalon to see the calculation and what you can do.

Jalon is independent and unofficial: your institution decides.
""",
}


def format_body(
    language: str, version: int, previous_status: str, status: str, notes: Sequence[str]
) -> str:
    return BODIES[language].format(
        version=version,
        previous_status=STATUS_NAMES[language][previous_status],
        status=STATUS_NAMES[language][status],
        notes="\n".join(f"- {note}" for note in notes),
    )
