- title: Power BI for Analysts
  company: Lumen Academy
  startDays: 9
  endDays: 34
  priceText: £149
  skills: [Power BI, SQL, Excel, Data visualisation]
  description: Go from a messy export to a dashboard that people trust. Eight live evening classes cover data models,
    DAX and report design, and you finish with a project for your portfolio.

- title: SQL from Scratch
  company: Lumen Academy
  startDays: 5
  endDays: 23
  priceText: £95
  skills: [SQL, Data analysis]
  description: Learn to ask a database questions, from a first SELECT to joins and window functions. No programming
    experience is needed.

- title: Python for Data Analysis
  company: Lumen Academy
  region: Manchester
  startDays: 16
  endDays: 55
  priceText: £390
  skills: [Python, Data analysis, Statistics]
  description: Six Saturdays of cleaning, exploring and charting real data sets, in a class of at most 16. Laptops are provided.

- title: Data Modelling with dbt
  company: Lumen Academy
  startDays: 27
  endDays: 45
  priceText: £220
  skills: [dbt, Data modelling, SQL, ETL]
  description: For analysts who know SQL and want tested, documented models. You build a small warehouse over six evenings.

- title: Practical Machine Learning
  company: Lumen Academy
  startDays: 44
  endDays: 97
  priceText: £540
  skills: [Machine learning, Python, Forecasting]
  description: Train, evaluate and explain models for prediction and forecasting. Expect five hours of work a week.

- title: Tableau in a Weekend
  company: Lumen Academy
  region: London
  startDays: 35
  endDays: 36
  priceText: £260
  skills: [Tableau, Data visualisation]
  description: Two days of building charts and dashboards, with a tutor to review your work as you go.

- title: Excel Beyond the Basics
  company: Lumen Academy
  startDays: -4
  endDays: 21
  priceText: Free
  skills: [Excel, Data analysis]
  description: Lookups, pivot tables and Power Query in short recorded lessons. You can join at any time before the course ends.

- title: Mobile Apps with React Native
  company: Pixelforge
  startDays: 30
  endDays: 62
  priceText: £320
  skills: [React Native, TypeScript, React]
  description: Build and release a small app with the engineers behind ours. You should already know JavaScript.

- title: Cloud Foundations on AWS
  company: Pixelforge
  startDays: 19
  endDays: 30
  priceText: £180
  skills: [AWS, Docker, Terraform]
  description: Deploy a web service, watch it, break it and restore it, in four guided labs.

- title: Introduction to UX Design
  company: Paper Kite Studio
  region: Glasgow
  startDays: 24
  endDays: 26
  priceText: £295
  skills: [UX design, Figma, User research, Prototyping]
  description: Interview users on the first day, prototype on the second and test on the third, in our studio by the Clyde.

- title: Writing for the Web
  company: Paper Kite Studio
  startDays: 13
  endDays: 13
  priceText: £45
  skills: [Copywriting, SEO, Proofreading]
  description: A one-day workshop on writing pages that people can find and understand. Bring a page of your own to improve.

- title: First Aid at Work
  company: Harbour Health
  provider: Safehands Training
  region: Leeds
  startDays: 12
  endDays: 14
  priceText: £210
  skills: [First aid, Basic life support]
  description: The full three-day course for workplace first aiders, taught by emergency nurses. The certificate lasts
    three years.

- title: Phlebotomy for Beginners
  company: Harbour Health
  provider: Safehands Training
  region: Sheffield
  startDays: 33
  endDays: 34
  priceText: £240
  skills: [Phlebotomy, Infection control]
  description: Learn to take blood safely on training arms, then apply for a supervised placement in one of our clinics.

- title: Understanding Dementia
  company: Willow Care
  startDays: 7
  endDays: 27
  priceText: Free
  skills: [Dementia care, Elderly care, Safeguarding]
  description: For care workers and family carers. Six short sessions explain how dementia changes daily life and what helps.

- title: Bookkeeping Basics
  company: Marlow Finch Partners
  provider: Ledger School
  startDays: 23
  endDays: 48
  priceText: Free
  skills: [Bookkeeping, Reconciliation, Xero, VAT]
  description: Keep the books of an imaginary café for a quarter, from the first receipt to the VAT return.

- title: Payroll Essentials
  company: Marlow Finch Partners
  provider: Ledger School
  region: Birmingham
  startDays: 40
  endDays: 41
  priceText: £275
  skills: [Payroll, Pensions, Sage]
  description: Calculate pay, tax and statutory leave by hand, then run the same payroll in software.

- title: Financial Modelling in Excel
  company: Marlow Finch Partners
  provider: Ledger School
  startDays: 37
  endDays: 51
  priceText: £310
  skills: [Financial modelling, Financial analysis, Excel, Forecasting]
  description: Build a three-statement model that someone else can audit, with feedback from our corporate finance team.

- title: Forklift Operator Licence
  company: Kestrel Logistics
  provider: Yardwise
  region: Bristol
  startDays: 30
  endDays: 34
  priceText: £480
  skills: [Forklift operation, Health and safety]
  description: Five days on a counterbalance truck, with three learners to an instructor. The test fee is included,
    and everyone who passes is offered an interview.

- title: Driver CPC Refresher
  company: Kestrel Logistics
  provider: Yardwise
  region: Birmingham
  startDays: 14
  endDays: 18
  priceText: £325
  skills: [HGV driving, Tachograph rules]
  description: All 35 hours of periodic training in one week, including the upload fee and lunch.

- title: Heat Pump Installation
  company: Greenline Energy
  region: Newcastle
  startDays: 21
  endDays: 25
  priceText: £650, or £150 with a training grant
  skills: [Heat pumps, Plumbing]
  description: For qualified plumbers and heating engineers. Size, fit and commission systems on working rigs.

- title: Site Safety for Supervisors
  company: Stonebridge Construction
  region: Nottingham
  startDays: 18
  endDays: 19
  priceText: £230
  skills: [Health and safety, Risk assessment, Site management]
  description: Two days on legal duties, risk assessments and toolbox talks, with an afternoon on a live site.

- title: Introduction to TIG Welding
  company: Ironside Engineering
  region: Sheffield
  startDays: 47
  endDays: 75
  priceText: £420
  skills: [Welding, Metal fabrication]
  description: Five Saturdays in our training school, with your own bay. Materials and protective clothing are included.

- title: Food Hygiene, Level 2
  company: Powell Foods
  startDays: 3
  endDays: 3
  priceText: £20
  skills: [Food safety, Allergen awareness, HACCP]
  description: A three-hour live class and a short test. You receive your certificate on the same day.

- title: Barista Foundations
  company: The Larkspur Hotels
  region: Edinburgh
  startDays: 11
  endDays: 11
  priceText: £85
  skills: [Barista skills, Customer service]
  description: A day at the espresso machine, learning to set a grinder, steam milk and work through a queue.

- title: Leading a Team for the First Time
  company: Lumen Academy
  region: Cardiff
  startDays: 52
  endDays: 53
  priceText: £340
  skills: [Team leadership, Coaching, Performance management]
  description: Practise one-to-ones, feedback and difficult conversations with other new managers.
