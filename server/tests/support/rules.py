"""Drafts, and a path whose verdict they change."""

import json

from dev.sample_changes import create_change
from jalon.rulesets.service import FIRST_RULE_SET_PATH

CHANGE_NOTE = {"fr": "La balise du bloc 1 baisse.", "en": "The block 1 milestone is lower."}


def load_content():
    return json.loads(FIRST_RULE_SET_PATH.read_bytes())


def create_draft(block_one_credits=60, base_version=1):
    content = load_content()
    for milestone in content["milestones"]:
        if milestone["code"] == "bachelor_180_block_one":
            milestone["minCumulativeCredits"] = block_one_credits
    return {"baseVersion": base_version, "content": content}


def publish_draft(maintainer, draft, change_note=CHANGE_NOTE):
    return maintainer.post("/rulesets", json=draft | {"changeNote": change_note})


def create_path(block_one_credits):
    """Two finished years, after which the block 1 milestone is due."""
    shared_fields = {"hasExamsRemaining": False, "situations": []}
    return [
        create_change("year", label="2025-2026", creditsEarned=20, **shared_fields),
        create_change("year", creditsEarned=block_one_credits - 20, **shared_fields),
    ]


def list_verdicts(student):
    """Oldest first."""
    return [change["data"] for change in student.pull_all() if change["type"] == "verdict"]
