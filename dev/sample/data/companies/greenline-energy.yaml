name: Greenline Energy
industry: Energy and utilities
logo: { symbol: bolt, color: '#0f8f7a' }
about: Greenline owns eleven wind farms and fits heat pumps and solar panels in 6,000 homes a year.
benefits:
  - Electric car scheme
  - Solar panels at cost
  - 30 days of holiday
  - Share plan for everyone
testimonials:
  - quote: I retrained from gas boilers on full pay.
    authorRole: Heating engineer
  - quote: The view from the office is 90 metres up.
    authorRole: Turbine technician
jobs:
  - title: Wind Turbine Technician
    region: Glasgow
    category: Engineering
    type: full_time
    salaryText: £39–46k
    ageDays: 10
    deadlineDays: 18
    skills: [Wind turbine maintenance, Hydraulics, Working at height, High voltage systems, Troubleshooting]
    summary: Service 54 onshore turbines south of the city, in a team of two. You are home every night.
    duties:
      - Carry out scheduled servicing
      - Diagnose electrical and hydraulic faults
      - Cover call-outs one week in five
    requirements:
      - An electrical or mechanical qualification at level 3
      - Fitness to climb
      - We welcome people leaving the forces

  - title: Heat Pump Installer
    region: Newcastle
    category: Skilled trades
    type: full_time
    salaryText: £38–44k plus van
    ageDays: 9
    deadlineDays: 49
    skills: [Heat pumps, Plumbing, Gas fitting, Customer service]
    summary: Fit one system a week, properly. If you know boilers, we will teach you heat pumps at our training centre.
    duties:
      - Install units, cylinders and radiators
      - Commission and balance each system
      - Explain the controls to the household
    requirements:
      - NVQ level 2 in plumbing and heating
      - An unvented hot water certificate
      - A driving licence

  - title: Energy Forecasting Analyst
    region: Leeds
    category: Data and analytics
    type: remote
    salaryText: £44–52k
    ageDays: 1
    deadlineDays: 30
    skills: [Python, Forecasting, Statistics, SQL, Machine learning]
    summary: Every half hour we tell the market how much power we will make. You will make that number more accurate.
    duties:
      - Improve wind and demand models
      - Explain yesterday's errors to the traders
      - Automate data checks
    requirements:
      - Python for analysis
      - Experience with time series
      - No energy background needed

  - title: Electrical Design Engineer
    region: Glasgow
    category: Engineering
    type: full_time
    salaryText: £52–62k
    ageDays: 1
    deadlineDays: 52
    skills: [Electrical engineering, High voltage systems, AutoCAD, SCADA]
    summary: Design the grid connections for three battery sites and a wind farm extension.
    duties:
      - Produce single-line diagrams and specifications
      - Review contractors' designs
      - Witness commissioning
    requirements:
      - An electrical engineering degree
      - Four years at 11 to 132 kV
      - Chartered, or on the way

  - title: Ecologist
    region: Edinburgh
    category: Science and research
    type: freelance
    salaryText: £300–360 a day
    ageDays: 21
    deadlineDays: 15
    skills: [Ecology, Environmental assessment, GIS, Report writing]
    summary: Survey birds and peatland at two proposed sites in the Borders, from March to September.
    duties:
      - Carry out vantage point and habitat surveys
      - Map the results
      - Recommend changes to the layout
    requirements:
      - Three seasons of upland fieldwork
      - CIEEM membership
      - Your own transport

  - title: Billing Specialist
    region: Newcastle
    category: Customer service
    type: full_time
    salaryText: £26–29k
    ageDays: 9
    deadlineDays: 34
    skills: [Invoicing, Complaint handling, Excel, Credit control]
    summary: Untangle the accounts that our system can't, and explain the result in plain words.
    duties:
      - Correct meter and tariff errors
      - Agree affordable payment plans
      - Report recurring faults
    requirements:
      - A year in billing or complaints
      - Confidence with figures
      - Empathy for people in debt
