"""Valid sync changes in their wire form, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

from jalon.sync.records.profile import PROFILE_ID

WireChange = dict[str, Any]

SAMPLE_INSTANT = 1_700_000_000_000
SAMPLE_ID = "00000000-0000-4000-8000-0000000000aa"

SAMPLE_DATA: dict[str, dict[str, Any]] = {
    "profile": {
        "weeklyTargetHours": 30,
        "language": "fr",
        "nationalityStatus": "eu",
        "failedEntranceExamCount": 0,
        "entranceExamProgramme": None,
        "hasAnsweredEligibilityQuestions": True,
    },
    "year": {
        "label": "2026-2027",
        "institutionType": "university",
        "programme": "Sciences économiques",
        "cycle": "bachelor",
        "programmeCredits": 180,
        "creditsEnrolled": 60,
        "creditsEarned": 38,
        "creditsRecognised": 0,
        "recognitionSourceProgramme": None,
        "blockOneCreditsEarned": None,
        "bridgingCreditsRequired": 0,
        "bridgingCreditsEarned": None,
        "reducedLoadBasis": None,
        "hasExamsRemaining": True,
        "situations": ["allegement"],
        "figuresId": None,
        "excludedSubjectIds": [SAMPLE_ID],
    },
    "subject": {
        "yearId": SAMPLE_ID,
        "name": "Droit romain",
        "credits": 5,
        "examDate": "2027-06-14",
        "status": "planned",
        "curriculumBlock": "block_1",
        "hasResit": True,
        "colorIndex": 0,
        "priorStudyHours": 1.5,
        "figuresId": None,
        "deduction": None,
    },
    "todo": {
        "subjectId": SAMPLE_ID,
        "text": "Relire le chapitre 3",
        "done": False,
        "createdAt": SAMPLE_INSTANT,
    },
    "simulation": {
        "name": "Juin",
        "yearId": SAMPLE_ID,
        "grades": {SAMPLE_ID: 12.5},
        "resultStatus": "eligible",
        "createdAt": SAMPLE_INSTANT,
    },
    "session": {
        "subjectId": SAMPLE_ID,
        "subjectName": "Droit romain",
        "mode": "single",
        "workMin": 25,
        "breakMin": 0,
        "cycles": 1,
        "commitment": "flexible",
        "theme": "cube",
        "styleCode": "classic",
        "startedAt": SAMPLE_INSTANT,
        "endedAt": SAMPLE_INSTANT + 1_500_000,
        "focusedMin": 25,
        "status": "completed",
        "utcOffsetMin": 60,
        "focusIntervals": [
            {"startedAt": SAMPLE_INSTANT, "endedAt": SAMPLE_INSTANT + 1_500_000, "utcOffsetMin": 60}
        ],
        "tasks": [{"id": SAMPLE_ID, "text": "Relire", "done": True, "todoId": None}],
    },
    "unlock": {"kind": "cup", "itemCode": "mug", "unlockedAt": SAMPLE_INSTANT},
    "letter": {
        "kind": "derogation",
        "exemptionCode": None,
        "fields": {},
        "body": "Madame, Monsieur,",
        "isEdited": True,
        "createdAt": SAMPLE_INSTANT,
    },
    "refusal": {
        "kind": "enrolment_refused",
        "decisionDate": "2026-09-20",
        "timeLimitDays": 15,
        "isWorkingDays": False,
        "appealSentDate": None,
        "formalNoticeSentDate": None,
        "outcome": None,
        "createdAt": SAMPLE_INSTANT,
    },
}


def create_change(type_name: str, **data: object) -> WireChange:
    return {
        "type": type_name,
        "id": str(PROFILE_ID if type_name == "profile" else uuid4()),
        "updatedAt": SAMPLE_INSTANT,
        "data": SAMPLE_DATA[type_name] | data,
    }


def edit_change(change: WireChange, delay_ms: int = 1, **data: object) -> WireChange:
    return change | {"updatedAt": change["updatedAt"] + delay_ms, "data": change["data"] | data}


def delete_change(change: WireChange, delay_ms: int = 1) -> WireChange:
    return change | {"updatedAt": change["updatedAt"] + delay_ms, "data": None}
