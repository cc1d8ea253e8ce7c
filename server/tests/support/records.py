from dev.sample_changes import SAMPLE_DATA, create_change


def create_family():
    """A year, its subject and that subject's to-do."""
    year = create_change("year")
    subject = create_change("subject", yearId=year["id"])
    return year, subject, create_change("todo", subjectId=subject["id"])


def create_one_of_each_type():
    family = create_family()
    other_types = SAMPLE_DATA.keys() - {change["type"] for change in family}
    return [*family, *map(create_change, other_types)]


def list_decisions(results):
    return [(result["outcome"], result["reason"]) for result in results]


def index_by_id(changes):
    return {change["id"]: change for change in changes}
