name: Castlegate Council
industry: Government
about: Castlegate serves 190,000 residents on the south bank of the Tyne, with everything from libraries and parks
  to planning and child protection.
benefits:
  - Local government pension
  - Flexitime
  - 31 days of holiday after five years
  - Discounted travel pass
testimonials:
  - quote: I walk past the results of my work every day.
    authorRole: Planning officer
  - quote: Caseloads are capped, and the cap is respected.
    authorRole: Social worker
jobs:
  - title: Children's Social Worker
    region: Newcastle
    category: Social care
    type: full_time
    salaryText: £38–45k
    ageDays: 18
    deadlineDays: 33
    skills: [Social work, Safeguarding, Case management, Report writing]
    summary: Work with no more than 16 children, in a team with its own family therapist and administrator.
    duties:
      - Assess need and risk
      - Make plans with families
      - Give evidence in court
    requirements:
      - Social Work England registration
      - A completed first year in practice
      - A driving licence

  - title: Planning Officer
    region: Newcastle
    category: Legal and compliance
    type: full_time
    salaryText: £34–39k
    ageDays: 6
    deadlineDays: 21
    skills: [Town planning, Report writing, GIS, Community engagement]
    summary: Decide applications from loft conversions to 50 homes on the old ropeworks.
    duties:
      - Visit sites and weigh objections
      - Negotiate better designs
      - Present to the planning committee
    requirements:
      - An accredited planning degree
      - A year of casework
      - Balanced reports

  - title: Performance Analyst
    region: Newcastle
    category: Data and analytics
    type: full_time
    salaryText: £33–37k
    ageDays: 34
    deadlineDays: -3
    skills: [Excel, SQL, Data visualisation, Report writing, Power BI]
    summary: Show councillors and residents how well our services work, from bin collections to care assessments.
    duties:
      - Produce the quarterly performance report
      - Build dashboards for service managers
      - Publish open data
    requirements:
      - Experience of analysing service data
      - Excel and some SQL
      - Charts that need no explanation

  - title: Library Assistant
    region: Newcastle
    category: Customer service
    type: part_time
    salaryText: £13.10 an hour
    ageDays: 11
    deadlineDays: 37
    skills: [Customer service, Cataloguing, IT support, Event planning]
    summary: Work 18 hours a week at Central Library, including alternate Saturdays.
    duties:
      - Help people find books and fill in online forms
      - Run rhyme time
      - Shelve and repair stock
    requirements:
      - Enjoyment of all kinds of people
      - Everyday computer skills
      - No library qualification needed

  - title: Senior Programme Manager, Neighbourhood Renewal, Active Travel and Town Centre Regeneration (Fixed Term for
      24 Months, Job Share and Secondment Applications Are Welcome)
    region: Newcastle
    category: Projects and products
    type: full_time
    salaryText: £54,495 to £59,870 a year, plus a market supplement of up to £4,000 and relocation support
    ageDays: 3
    deadlineDays: 36
    skills:
      [
        Programme management,
        Stakeholder management,
        Procurement,
        Budgeting,
        Community engagement,
        PRINCE2,
        Risk management,
      ]
    summary: Lead a £22 million programme that will rebuild the market square, add nine kilometres of cycle route and
      bring 40 empty shops back into use.
    duties:
      - Direct five project managers
      - Report to funders and councillors
      - Keep traders and residents involved throughout
    requirements:
      - A record of delivering public capital projects
      - Experience of public procurement
      - Resilience in public meetings

  - title: Recycling Crew Driver
    region: Newcastle
    category: Driving and delivery
    type: full_time
    salaryText: £30–32k
    ageDays: 10
    deadlineDays: 8
    skills: [HGV driving, Waste management, Health and safety]
    summary: Drive a collection round from Tuesday to Friday and lead a crew of two.
    duties:
      - Manoeuvre safely in back lanes
      - Check the vehicle daily
      - Record missed or contaminated bins
    requirements:
      - A category C licence and CPC
      - A 06:45 start
      - Courtesy to residents
