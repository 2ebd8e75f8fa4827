name: Northwave
industry: Telecommunications
logo: { symbol: waves, color: '#1f5fe0' }
about: We run fibre networks for 40 towns across the north of England. Our 620 people build the network, answer the
  phones and write the software themselves, so a problem rarely travels further than the next desk.
benefits:
  - 28 days of holiday, plus bank holidays
  - Two days a week from home for office roles
  - £1,000 a year for learning
  - Free gigabit broadband
testimonials:
  - quote: I shipped my first report in week two, and people actually used it.
    authorRole: Insight analyst
  - quote: I started as an apprentice on the vans. Six years on, I plan the builds.
    authorRole: Network planner
jobs:
  - title: Data Analyst
    region: Manchester
    category: Data and analytics
    type: full_time
    salaryText: £38–45k
    ageDays: 6
    deadlineDays: 19
    skills: [SQL, Python, Excel, Statistics, Power BI]
    summary: You will turn sales and network data into reports that our regional teams use every morning. The team is
      five analysts and two engineers, and you will own the numbers for new connections.
    duties:
      - Build and maintain the daily connections dashboard
      - Find out why customers leave, and test what keeps them
      - Present one finding a month to the leadership team
    requirements:
      - Two years of work with SQL
      - Clear writing for non-technical readers
      - Some Python for cleaning and checking data

  - title: Insight Analyst
    region: Manchester
    category: Data and analytics
    type: full_time
    salaryText: £36–42k
    ageDays: 1
    deadlineDays: 24
    skills: [SQL, Excel, Statistics, Forecasting, Power BI]
    summary: Which town should we connect next, and what should we charge there? You will answer questions like these
      for our commercial director, using take-up figures from the 40 towns we already serve.
    duties:
      - Forecast demand street by street before each build
      - Measure the effect of price changes and offers
      - Keep the monthly board report short and accurate
    requirements:
      - Confident SQL and Excel
      - A grounding in statistics, from study or work
      - Examples of analysis that changed a decision

  - title: Fibre Field Engineer
    region: Leeds
    category: IT and networks
    type: full_time
    salaryText: £32–36k plus van
    ageDays: 18
    deadlineDays: 34
    skills: [Fibre splicing, Structured cabling, Troubleshooting, Working at height, Customer service]
    summary: You will connect four or five homes a day across West Yorkshire and repair faults on the street network.
      You start and finish at home, in a van that we keep stocked.
    duties:
      - Run fibre from the pole or chamber into the home
      - Splice, test and record every connection
      - Leave each customer with working Wi-Fi and a tidy hallway
    requirements:
      - A full driving licence
      - 'A head for heights: we train you to climb poles'
      - A year in telecoms, alarms or a similar trade

  - title: Network Engineer
    region: Newcastle
    category: IT and networks
    type: full_time
    salaryText: £48–56k
    ageDays: 18
    deadlineDays: 15
    skills: [Computer networking, Cisco, Linux, Python, Incident response]
    summary: Join the eight engineers who keep 210,000 customers online. We are doubling the capacity of our core this
      year, and you will lead the work at two of the sites.
    duties:
      - Plan and carry out routing changes
      - Automate configuration and checks
      - Join the paid on-call rota, one week in eight
    requirements:
      - Three years on a provider or large campus network
      - Working knowledge of BGP and MPLS
      - Calm, clear updates during an outage

  - title: Customer Support Adviser
    region: Sheffield
    category: Customer service
    type: part_time
    salaryText: £13.60 an hour
    ageDays: 9
    deadlineDays: 21
    skills: [Customer service, Call handling, Live chat, Troubleshooting]
    summary: Help customers with bills, house moves and slow Wi-Fi, by phone and chat. There are no scripts and no call
      time targets. Shifts are 16:00 to 21:00, four days a week.
    duties:
      - Solve most problems on the first contact
      - Book an engineer when one is needed
      - Tell the product team what customers find confusing
    requirements:
      - Patience with people who dislike technology
      - Accurate written English
      - 'No technical background needed: training takes four paid weeks'

  - title: Backend Developer (Go)
    region: Manchester
    category: Software development
    type: remote
    salaryText: £60–72k
    ageDays: 7
    deadlineDays: 38
    skills: [Go, PostgreSQL, Kubernetes, Kafka, REST APIs]
    summary: Our ordering platform takes a customer from postcode check to live connection. You will work on the
      services behind it, from anywhere in the UK, with one team day a month in Manchester.
    duties:
      - Design and run services that schedule 900 installations a week
      - Replace nightly batch jobs with events
      - Review code and mentor one junior developer
    requirements:
      - Three years of backend work, at least one in Go
      - Experience of running your own code in production
      - Care with database migrations

  - title: Field Sales Representative
    region: Liverpool
    category: Sales
    type: full_time
    salaryText: £26k plus commission, typically £41k in the first year
    ageDays: 24
    deadlineDays: 25
    skills: [Lead generation, Negotiation, Customer service, CRM]
    summary: When a street goes live, you are the first person its residents meet. You will explain what full fibre
      means for them and sign up those who want it.
    duties:
      - Visit homes in newly connected areas, from noon to early evening
      - Run stalls at markets and school fairs
      - Record each visit on your tablet
    requirements:
      - Ease in starting a conversation
      - Honesty about when we are not the best deal
      - A driving licence

  - title: Network Planner
    region: Leeds
    category: Engineering
    type: full_time
    salaryText: £36–41k
    ageDays: 75
    deadlineDays: -25
    skills: [GIS, AutoCAD, Cost estimating, Project management]
    summary: Design the fibre route to every door in our next three towns.
    duties:
      - Survey ducts and poles
      - Draw and cost each build
      - Agree street works with councils
    requirements:
      - Two years of utility or telecoms planning
      - QGIS or ArcGIS
      - A driving licence

  - title: Cyber Security Analyst
    region: Manchester
    category: IT and networks
    type: full_time
    salaryText: £45–53k
    ageDays: 8
    deadlineDays: 25
    skills: [Cyber security, Incident response, Firewalls, ISO 27001, Linux]
    summary: Protect a network that hospitals and schools depend on, in a team of four.
    duties:
      - Investigate alerts and tune detections
      - Track vulnerabilities until they are fixed
      - Run two incident exercises a year
    requirements:
      - Two years in security operations
      - Sound knowledge of networks
      - Writing that a director can follow
