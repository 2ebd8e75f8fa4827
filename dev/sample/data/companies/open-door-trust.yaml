name: Open Door Trust
industry: Charity
logo: { symbol: door, color: '#c2570c' }
about: Open Door helps 4,000 people a year to find a home and keep it. One in five of our staff has been homeless.
benefits:
  - Monthly reflective supervision
  - A 35-hour week
  - A paid month off after five years
testimonials:
  - quote: Handing someone their keys is the best part of any job I have had.
    authorRole: Housing adviser
  - quote: My own past counts as experience here.
    authorRole: Outreach worker
jobs:
  - title: Housing Adviser
    region: London
    category: Social care
    type: full_time
    salaryText: £33–36k
    ageDays: 6
    deadlineDays: 36
    skills: [Housing advice, Welfare advice, Case management, Negotiation]
    summary: Stop evictions before they happen, at our drop-in centre in Lewisham.
    duties:
      - Advise on rights and benefits
      - Negotiate with landlords
      - Challenge wrong decisions
    requirements:
      - A year of advice work
      - Knowledge of housing law
      - Accurate case notes

  - title: Fundraising Manager
    region: Bristol
    category: Marketing
    type: remote
    salaryText: £40–44k
    ageDays: 7
    deadlineDays: 19
    skills: [Fundraising, Bid writing, CRM, Stakeholder management]
    summary: Raise £1.2 million a year from trusts and foundations, with one officer to help.
    duties:
      - Write major applications
      - Report honestly to funders
      - Plan income three years ahead
    requirements:
      - A record of six-figure grants
      - Persuasive writing
      - Confidence with budgets

  - title: Youth Worker
    region: Belfast
    category: Social care
    type: part_time
    salaryText: £15.60 an hour
    ageDays: 15
    deadlineDays: 10
    skills: [Youth work, Safeguarding, Mentoring, Conflict resolution]
    summary: Spend three evenings a week with the 16 to 21-year-olds who live in our supported flats.
    duties:
      - Run cooking and money sessions
      - Mentor four residents
      - Help with college and job applications
    requirements:
      - A youth work qualification or equal experience
      - Firm, friendly boundaries
      - An AccessNI check

  - title: Volunteer Coordinator
    region: Cardiff
    category: Human resources
    type: part_time
    salaryText: £29k pro rata
    ageDays: 17
    deadlineDays: 27
    skills: [Volunteer management, Recruitment, Scheduling, Training delivery]
    summary: Recruit and look after the 120 volunteers who run our winter night shelter.
    duties:
      - Interview and train volunteers
      - Fill the rota
      - Thank people often
    requirements:
      - Experience of organising volunteers
      - Some evening work
      - Good humour at short notice

  - title: Impact and Data Officer
    region: Manchester
    category: Data and analytics
    type: part_time
    salaryText: £32k pro rata
    ageDays: 8
    deadlineDays: 12
    skills: [Excel, Data analysis, Survey design, Salesforce, Statistics]
    summary: Four days a week, find out which of our services keep people housed a year later.
    duties:
      - Keep our case data clean
      - Run follow-up surveys
      - Write the annual impact report
    requirements:
      - Strong Excel
      - Basic statistics
      - Respect for the people behind the rows
