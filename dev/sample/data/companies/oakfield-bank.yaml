name: Oakfield Bank
industry: Finance
logo: { symbol: columns, color: '#5b34b8' }
about: Oakfield has lent to households and small firms since 1887. We have 900,000 customers, 64 branches that we
  intend to keep, and an app built by our own teams.
benefits:
  - 12% employer pension contribution
  - Study leave and exam fees
  - Private medical cover
  - 26 weeks of paid leave for every new parent
testimonials:
  - quote: I qualified in three years and never had to revise at midnight.
    authorRole: Management accountant
  - quote: It is a bank, so we are careful, but we still release every day.
    authorRole: Software engineer
jobs:
  - title: Junior Accountant
    region: London
    category: Accounting and finance
    type: full_time
    salaryText: £29–33k
    ageDays: 0
    deadlineDays: 36
    skills: [Accounting, Reconciliation, Excel, Bookkeeping]
    summary: Start your accounting career in a team of twelve, with full support for ACCA or CIMA. You will rotate
      through reporting, tax and treasury in your first two years.
    duties:
      - Post journals and reconcile balance sheet accounts
      - Help close the books in five working days
      - Answer budget holders' questions
    requirements:
      - AAT level 3 or a numerate degree
      - Lookups and pivot tables in Excel
      - The habit of checking your own work

  - title: BI Developer
    region: Manchester
    category: Data and analytics
    type: full_time
    salaryText: £46–54k
    ageDays: 12
    deadlineDays: 14
    skills: [SQL, Power BI, Data modelling, ETL, Python]
    summary: Branch managers and credit teams open our dashboards 4,000 times a week. You will build the models behind
      them and retire the reports that nobody reads.
    duties:
      - Design data models for lending and savings
      - Build and tune Power BI reports
      - Coach analysts in other departments
    requirements:
      - Strong SQL, including window functions
      - Experience with a BI tool
      - An understanding of star schemas

  - title: Credit Risk Analyst
    region: Edinburgh
    category: Data and analytics
    type: full_time
    salaryText: £42–50k
    ageDays: 3
    deadlineDays: 21
    skills: [Credit risk, SQL, Statistics, R, Python]
    summary: Help decide who we lend to, and show that those decisions are fair. You will monitor the scorecards for a
      £6 billion mortgage book.
    duties:
      - Track model performance each month
      - Run the annual stress tests
      - Write papers for the credit committee
    requirements:
      - A degree with substantial statistics
      - SQL, and either R or Python
      - Two years in lending or insurance

  - title: Mortgage Adviser
    region: Cardiff
    category: Sales
    type: full_time
    salaryText: £36–43k
    ageDays: 5
    deadlineDays: 51
    skills: [Mortgage advice, Customer service, Regulatory compliance, Financial planning]
    summary: Advise first-time buyers and movers in our Queen Street branch and by video. You earn a salary, with no
      commission and no sales targets.
    duties:
      - Hold three or four appointments a day
      - Recommend a mortgage and record why
      - Keep customers informed until they have the keys
    requirements:
      - CeMAP or an equivalent
      - A year of giving regulated advice
      - Welsh is an advantage

  - title: Senior Java Developer
    region: Edinburgh
    category: Software development
    type: remote
    salaryText: £72–85k
    ageDays: 8
    deadlineDays: 27
    skills: [Java, Spring Boot, Microservices, AWS, Kafka]
    summary: The payments team moves £40 million a day. You will lead the design of our new standing order service and
      see it safely into production.
    duties:
      - Write and review code for payment services
      - Plan migrations that customers never notice
      - Improve alerting and run incident reviews
    requirements:
      - Five years of Java
      - Experience of systems where correctness matters more than speed
      - Clear design documents

  - title: Financial Crime Investigator
    region: Glasgow
    category: Legal and compliance
    type: full_time
    salaryText: £33–39k
    ageDays: 10
    deadlineDays: 17
    skills: [Anti-money laundering, Fraud prevention, Report writing, Case management]
    summary: Follow the money when an account behaves oddly, and protect customers who are being scammed.
    duties:
      - Investigate alerts from transaction monitoring
      - Talk to customers who may be at risk
      - Write suspicious activity reports
    requirements:
      - Two years in fraud, AML or policing
      - Concise, factual writing
      - Sound judgement with incomplete evidence

  - title: Summer Intern, Finance
    region: London
    category: Accounting and finance
    type: internship
    salaryText: £27k pro rata
    ageDays: 8
    deadlineDays: 18
    skills: [Excel, Financial analysis, PowerPoint]
    summary: Spend ten paid weeks on one real project, and present the result to our finance director. Last year, seven
      of nine interns received a graduate offer.
    duties:
      - Analyse the cost of one banking product
      - Shadow colleagues in treasury and in a branch
      - Meet your mentor every week
    requirements:
      - In the second-last year of any degree
      - Comfort with numbers
      - No previous internship needed

  - title: Branch Customer Adviser
    region: Belfast
    category: Customer service
    type: part_time
    salaryText: £25k pro rata
    ageDays: 8
    deadlineDays: 35
    skills: [Customer service, Cash handling, Fraud prevention]
    summary: Help customers at our Donegall Place branch from 09:30 to 14:30.
    duties:
      - Serve at the counter
      - Open accounts
      - Show people how to bank safely online
    requirements:
      - Experience with the public
      - Accuracy with money
      - Time for those who need it
