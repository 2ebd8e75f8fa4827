name: Willow Care
industry: Health care
logo: { symbol: heart, color: '#7c4dcc' }
about: Willow Care supports 800 older and disabled people in their own homes and in four small care homes. Our
  shortest visit is 45 minutes.
benefits:
  - Paid travel time and mileage
  - Guaranteed hours
  - Funded care diplomas
  - Free counselling line
testimonials:
  - quote: I see the same six people every week, so I notice when something is wrong.
    authorRole: Care worker
  - quote: My manager still does a shift on the floor each month.
    authorRole: Senior carer
jobs:
  - title: Home Care Worker
    region: Newcastle
    category: Social care
    type: part_time
    salaryText: £13.50 an hour plus mileage
    ageDays: 20
    deadlineDays: 6
    skills: [Personal care, Elderly care, Medication administration, Manual handling]
    summary: Visit a regular round of people in Gosforth on mornings that suit you.
    duties:
      - Help with washing, dressing and breakfast
      - Prompt and record medicines
      - Stay for a cup of tea and a chat
    requirements:
      - Warmth and reliability
      - Use of a car or bicycle
      - We provide all training

  - title: Senior Carer, Dementia
    region: Nottingham
    category: Social care
    type: full_time
    salaryText: £15.20 an hour
    ageDays: 10
    deadlineDays: 23
    skills: [Dementia care, Care planning, Medication administration, Team leadership, Safeguarding]
    summary: Lead the day shift in a household of twelve residents who live with dementia.
    duties:
      - Guide a team of four
      - Give medicines and update care plans
      - Keep families involved
    requirements:
      - Level 3 in adult care
      - Two years of dementia care
      - Alternate weekends

  - title: Care Home Manager
    region: Sheffield
    category: Social care
    type: full_time
    salaryText: £50–56k
    ageDays: 19
    deadlineDays: 12
    skills: [Operations management, Regulatory compliance, Safeguarding, Budgeting, Recruitment]
    summary: Our manager is retiring after 14 years. She leaves a 36-bed home with a settled team and a waiting list.
    duties:
      - Hold the registration for the home
      - Lead 48 colleagues
      - Manage a £2 million budget
    requirements:
      - Level 5 in care leadership
      - Three years as a manager or deputy
      - A good inspection record

  - title: Support Worker, Learning Disabilities
    region: Liverpool
    category: Social care
    type: full_time
    salaryText: £13.40 an hour
    ageDays: 6
    deadlineDays: 33
    skills: [Learning disability support, Autism support, Personal care, Sign language]
    summary: Support three young men who share a house to cook, work, swim and follow Everton.
    duties:
      - Build everyday skills at each person's pace
      - Plan outings together
      - Sleep in once a week, for an extra payment
    requirements:
      - Patience and energy
      - Respect for people's choices
      - A driving licence is useful

  - title: Occupational Therapist
    region: Leeds
    category: Nursing and medicine
    type: part_time
    salaryText: £42k pro rata
    ageDays: 3
    deadlineDays: 23
    skills: [Occupational therapy, Clinical assessment, Rehabilitation, Manual handling]
    summary: Three days a week, help people stay at home safely after a fall or a hospital stay.
    duties:
      - Assess people in their homes
      - Arrange equipment and adaptations
      - Teach carers safe techniques
    requirements:
      - HCPC registration
      - Community experience
      - Use of a car
