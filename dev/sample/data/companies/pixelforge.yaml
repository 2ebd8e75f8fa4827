name: Pixelforge
industry: Technology
logo: { symbol: blocks, color: '#232a4d' }
about: Pixelforge makes scheduling software for 5,000 clinics, salons and garages. We are 85 people, profitable, and
  owned by our staff through a trust.
benefits:
  - Nine-day fortnight
  - An equal share of profits
  - £1,500 for your home office
  - Published salary bands
testimonials:
  - quote: Everyone does a day on support each quarter, and the product shows it.
    authorRole: Product designer
  - quote: I have not been paged at night since I joined.
    authorRole: Platform engineer
jobs:
  - title: React Native Developer
    region: Bristol
    category: Software development
    type: remote
    salaryText: £58–70k
    ageDays: 3
    deadlineDays: 43
    skills: [React Native, TypeScript, React, Test automation, iOS development]
    summary: Twenty thousand people run their working day from our app. You will help make it work without a signal and
      start in under a second.
    duties:
      - Build features for iOS and Android
      - Improve offline sync
      - Ship a release every week
    requirements:
      - Two years of React Native in production
      - Strong TypeScript
      - Care for accessibility

  - title: Senior Python Engineer
    region: Bristol
    category: Software development
    type: full_time
    salaryText: £75–88k
    ageDays: 14
    deadlineDays: 24
    skills: [Python, Django, PostgreSQL, Redis, Software architecture]
    summary: Our booking engine handles two million appointments a month in one well-tended Django application. You will
      lead the team of four that owns it.
    duties:
      - Design features from the first customer call
      - Keep queries fast as we grow
      - Mentor two developers
    requirements:
      - Six years of backend work
      - Deep knowledge of a relational database
      - A preference for simple designs

  - title: Product Designer
    region: London
    category: Design
    type: full_time
    salaryText: £55–66k
    ageDays: 7
    deadlineDays: 13
    skills: [Figma, UX design, User research, Prototyping, Design systems]
    summary: Design for people with wet hands, oily gloves or a queue at the desk. You will visit customers every month.
    duties:
      - Take problems from research to release
      - Prototype and test early
      - Extend our design system
    requirements:
      - A portfolio that shows your reasoning
      - Three years on web or mobile products
      - Good interface writing

  - title: QA Engineer
    region: Cardiff
    category: Software development
    type: remote
    salaryText: £42–50k
    ageDays: 18
    deadlineDays: 9
    skills: [Software testing, Test automation, JavaScript, CI/CD]
    summary: 'Calendars are full of traps: time zones, repeats and double bookings. Find them before our customers do.'
    duties:
      - Explore new features alongside developers
      - Maintain our browser tests
      - Make failures quick to diagnose
    requirements:
      - Three years of testing web products
      - Playwright or Cypress
      - Precise bug reports

  - title: DevOps Engineer
    region: Bristol
    category: IT and networks
    type: remote
    salaryText: £65–78k
    ageDays: 23
    deadlineDays: 40
    skills: [AWS, Terraform, Docker, CI/CD, Linux]
    summary: Give six product teams a platform on which a deploy takes eight minutes and a rollback one.
    duties:
      - Manage our infrastructure as code
      - Rehearse restores and failovers
      - Keep the cloud bill in proportion
    requirements:
      - Three years of running production systems
      - Terraform and containers
      - Scripting in Python or Bash

  - title: Customer Success Manager
    region: London
    category: Customer service
    type: full_time
    salaryText: £40–46k
    ageDays: 9
    deadlineDays: 20
    skills: [Customer success, Account management, Training delivery, Zendesk]
    summary: Look after 45 of our largest customers, from the first import to each renewal.
    duties:
      - Plan roll-outs across many branches
      - Train managers on site and online
      - Bring their needs to product planning
    requirements:
      - Two years with business software customers
      - Confident presenting
      - Travel about four days a month

  - title: Product Analyst
    region: Bristol
    category: Data and analytics
    type: remote
    salaryText: £45–53k
    ageDays: 26
    deadlineDays: 6
    skills: [SQL, Python, A/B testing, dbt, Statistics]
    summary: Be the person who knows which features matter. You will join product planning as our second analyst.
    duties:
      - Define and model product metrics
      - Design experiments
      - Teach teams to answer simple questions themselves
    requirements:
      - Two years of product or web analytics
      - Fluent SQL
      - Practical statistics

  - title: Software Engineering Intern
    region: Bristol
    category: Software development
    type: internship
    salaryText: £26k pro rata
    ageDays: 23
    deadlineDays: 24
    skills: [JavaScript, Git, HTML, CSS]
    summary: Join a product team for twelve weeks. You will release a change in your first week and a whole feature by
      the last.
    duties:
      - Pair with experienced developers
      - Fix real bugs
      - Demonstrate your work to the company
    requirements:
      - Something you have built, however small
      - Basic JavaScript or Python
      - Students and career changers are equally welcome

  - title: Technical Support Specialist
    region: Bristol
    category: Customer service
    type: remote
    salaryText: £30–34k
    ageDays: 75
    deadlineDays: -25
    skills: [IT support, Zendesk, Troubleshooting]
    summary: Answer the questions that our help centre can't.
    duties:
      - Solve problems by email and video call
      - Reproduce bugs for developers
      - Write help articles
    requirements:
      - A year of software support
      - Friendly, exact writing
      - Basic SQL is useful

  - title: Product Manager, Payments
    region: London
    category: Projects and products
    type: full_time
    salaryText: £70–82k
    ageDays: 6
    deadlineDays: 23
    skills: [Product management, User research, Data analysis, Agile]
    summary: Our customers lose one appointment in twelve to no-shows. You will lead the team that builds deposits and
      card payments.
    duties:
      - Talk to customers every week
      - Decide what to build and what to leave
      - Measure the result and share it
    requirements:
      - Three years as a product manager
      - Experience of payments
      - Short, clear documents
