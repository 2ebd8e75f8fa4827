name: Hartley & Rowe
industry: Legal
logo: { symbol: diamond, color: '#1e3a5f' }
about: A firm of 30 partners that advises families and owner-managed businesses. We quote fixed fees and write
  letters that clients can understand.
benefits:
  - A target of 1,200 hours a year
  - Qualification fees and study leave
  - Free conveyancing and wills
  - Five volunteering days
testimonials:
  - quote: I had my own clients within a year.
    authorRole: Associate
  - quote: Partners' doors really are open.
    authorRole: Paralegal
jobs:
  - title: Paralegal, Family Law
    region: Leeds
    category: Legal and compliance
    type: full_time
    salaryText: £26–29k
    ageDays: 13
    deadlineDays: 47
    skills: [Family law, Legal drafting, Case management, Legal research]
    summary: Support three solicitors in divorce and children cases. Most of our trainees began in this job.
    duties:
      - Draft applications and statements
      - Prepare court bundles
      - Take first calls from new clients
    requirements:
      - A law degree or CILEX study
      - Tact with people in distress
      - Close attention to deadlines

  - title: Conveyancing Solicitor
    region: Bristol
    category: Legal and compliance
    type: full_time
    salaryText: £50–60k
    ageDays: 22
    deadlineDays: 4
    skills: [Conveyancing, Anti-money laundering, Legal drafting, Case management]
    summary: Handle about 55 sales and purchases at a time, with your own assistant.
    duties:
      - Investigate title and report to clients
      - Exchange and complete
      - Supervise a trainee
    requirements:
      - Three years since qualifying
      - Leasehold experience
      - Prompt replies to clients

  - title: Commercial Contracts Lawyer
    region: London
    category: Legal and compliance
    type: freelance
    salaryText: £550–650 a day
    ageDays: 6
    deadlineDays: 7
    skills: [Contract law, Intellectual property, Data protection, Negotiation]
    summary: Cover nine months of parental leave, three or four days a week, advising software and design businesses.
    duties:
      - Draft and negotiate supply and licence terms
      - Advise on data sharing
      - Update our templates
    requirements:
      - Five years since qualifying
      - A current practising certificate
      - Plain drafting

  - title: Legal Secretary
    region: Cardiff
    category: Administration
    type: part_time
    salaryText: £27k pro rata
    ageDays: 8
    deadlineDays: 4
    skills: [Touch typing, Microsoft Word, Diary management, Wills and probate]
    summary: Keep our wills and probate team organised from Wednesday to Friday.
    duties:
      - Prepare wills and estate accounts
      - Arrange appointments and home visits
      - Open and close files
    requirements:
      - Typing at 60 words a minute
      - Experience in a law firm
      - Kindness to bereaved clients

  - title: HR Adviser
    region: Leeds
    category: Human resources
    type: full_time
    salaryText: £37–42k
    ageDays: 15
    deadlineDays: 31
    skills: [Employee relations, Employment law, Recruitment, HR systems, Onboarding]
    summary: Be the first contact for 260 colleagues in four offices.
    duties:
      - Advise managers on absence and performance
      - Run trainee recruitment
      - Keep policies short and current
    requirements:
      - CIPD level 5
      - Three years of casework
      - The confidence to advise lawyers
