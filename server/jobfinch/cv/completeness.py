from jobfinch.cv.schemas import CompletenessItem, CvSnapshot, MissingItem

FULL_COMPLETENESS = 100
REQUIRED_COMPLETENESS = 60
REQUIRED_SKILL_COUNT = 3


def find_missing_items(cv: CvSnapshot) -> list[MissingItem]:
    """Return the items that `cv` has not earned, in descending order of points."""
    rules = [
        (CompletenessItem.EXPERIENCE, 25, cv.experiences or cv.educations),
        (CompletenessItem.SKILLS, 20, len(cv.skills) >= REQUIRED_SKILL_COUNT),
        (CompletenessItem.NAME, 15, cv.full_name),
        (CompletenessItem.HEADLINE, 10, cv.headline),
        (CompletenessItem.PHONE, 10, cv.phone),
        (CompletenessItem.ABOUT, 10, cv.about),
        (CompletenessItem.PHOTO, 10, cv.photo_url),
    ]
    return [MissingItem(item=item, points=points) for item, points, is_earned in rules if not is_earned]


def compute_completeness(missing_items: list[MissingItem]) -> int:
    return FULL_COMPLETENESS - sum(missing_item.points for missing_item in missing_items)
