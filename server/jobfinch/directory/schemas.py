from jobfinch.applications.response_stats import ResponseStats
from jobfinch.companies.schemas import CompanyProfile, CompanyWithIndustry


class CompanySummary(CompanyWithIndustry):
    open_jobs_count: int
    is_followed: bool


class CompanyDetail(ResponseStats, CompanySummary, CompanyProfile):
    is_hidden: bool
