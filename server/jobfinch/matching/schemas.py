from pydantic import Field

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.jobs.schemas import JobSummary
from jobfinch.pagination import Page
from jobfinch.schemas import Schema
from jobfinch.trainings.schemas import TrainingSummary


class MatchedSubscription(Schema):
    id: int
    name: str
    is_follow_list: bool


class MatchReasons(Schema):
    shared_skills: list[CatalogItem] = Field(description="The skills of the job or training that are on the CV.")
    skill_count: int = Field(description="The number of skills that the job or training lists.")
    industry: CatalogItem | None = Field(description="The job's industry, if an experience on the CV has it.")
    subscriptions: list[MatchedSubscription]


class JobMatch(JobSummary):
    score: int
    reasons: MatchReasons


class JobMatches(Page[JobMatch]):
    has_criteria: bool = Field(description="False if the user has no skill, industry or active subscription.")


class TrainingMatch(TrainingSummary):
    score: int
    reasons: MatchReasons


class TrainingMatches(Page[TrainingMatch]):
    has_criteria: bool = Field(description="False if neither the CV nor an active subscription has a skill.")


class MissingSkill(Schema):
    skill: CatalogItem
    training: TrainingSummary | None = Field(description="The next training to start that teaches the skill.")


class SkillGap(Schema):
    shared_skills: list[CatalogItem]
    missing_skills: list[MissingSkill]


class SkillSuggestion(Schema):
    skill: CatalogItem
    job_count: int
    training: TrainingSummary
