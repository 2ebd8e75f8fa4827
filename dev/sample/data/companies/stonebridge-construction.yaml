name: Stonebridge Construction
industry: Construction
logo: { symbol: arch, color: '#8a5a2b' }
about: Stonebridge builds schools, health centres and affordable homes across the Midlands and the North. We employ
  our own trades and take on 20 apprentices a year.
benefits:
  - Paid travel time
  - Tools and workwear supplied
  - Cards and tickets renewed at our cost
  - Early finish on Fridays
testimonials:
  - quote: My children go to a school that I built.
    authorRole: Site manager
  - quote: Steady work through the winter, and paid on time.
    authorRole: Bricklayer
jobs:
  - title: Site Manager
    region: Birmingham
    category: Projects and products
    type: full_time
    salaryText: £55–63k plus car
    ageDays: 18
    deadlineDays: 39
    skills: [Site management, Health and safety, Building regulations, Team leadership, Scheduling]
    summary: Run the build of a £14 million primary school in Erdington, from groundworks to handover.
    duties:
      - Coordinate up to 70 people on site
      - Keep the programme and quality records
      - Be a good neighbour to the street
    requirements:
      - SMSTS and first aid certificates
      - One project over £5 million as lead
      - Experience of timber frame is useful

  - title: Carpenter
    region: Sheffield
    category: Skilled trades
    type: full_time
    salaryText: £37–41k
    ageDays: 15
    deadlineDays: 45
    skills: [Carpentry, Technical drawings, Working at height]
    summary: First and second fix on 86 homes for a housing association, with two years of work on one site.
    duties:
      - Fit roofs, floors and stairs
      - Hang fire doors to a certified standard
      - Guide an apprentice
    requirements:
      - NVQ level 2 or 3 in site carpentry
      - A CSCS card
      - Pride in a neat finish

  - title: Electrician
    region: Nottingham
    category: Skilled trades
    type: full_time
    salaryText: £40–45k plus van
    ageDays: 20
    deadlineDays: 41
    skills: [Electrical installation, Electrical testing, Solar installation, Troubleshooting]
    summary: Wire all-electric homes with solar panels, heat pumps and car chargers.
    duties:
      - Install from first fix to commissioning
      - Test and certify your work
      - Show residents how their home works
    requirements:
      - NVQ level 3 and the current wiring regulations
      - An ECS gold card
      - A driving licence

  - title: Quantity Surveyor
    region: Leeds
    category: Engineering
    type: full_time
    salaryText: £48–57k
    ageDays: 3
    deadlineDays: 59
    skills: [Quantity surveying, Cost estimating, Contract management, Negotiation, Excel]
    summary: Manage the money on two health centres, together worth £19 million.
    duties:
      - Let and manage subcontracts
      - Value work and agree changes
      - Report cost and forecast monthly
    requirements:
      - A surveying degree or HNC
      - Three years with a main contractor
      - Knowledge of NEC contracts

  - title: Bricklayer
    region: Birmingham
    category: Skilled trades
    type: freelance
    salaryText: £230 a day
    ageDays: 12
    deadlineDays: 42
    skills: [Bricklaying, Technical drawings, Manual handling]
    summary: Five months of facework on a school with arches and patterned panels. We pay weekly, and materials are
      loaded out for you.
    duties:
      - Lay facing brick and blockwork
      - Set out openings
      - Fit ties, trays and insulation correctly
    requirements:
      - Three years on site
      - A CSCS card
      - Your own insurance

  - title: Graduate Civil Engineer
    region: Leeds
    category: Engineering
    type: full_time
    salaryText: £31–34k
    ageDays: 20
    deadlineDays: 45
    skills: [Civil engineering, Land surveying, AutoCAD, BIM]
    summary: Spend three years between site and design office, with a mentor to take you to professional review.
    duties:
      - Set out foundations and drainage
      - Check work against drawings
      - Design simple temporary works
    requirements:
      - A civil engineering degree
      - A driving licence
      - Readiness for early starts outdoors

  - title: Health and Safety Adviser
    region: Sheffield
    category: Security and safety
    type: full_time
    salaryText: £43–49k
    ageDays: 6
    deadlineDays: 14
    skills: [Health and safety, Risk assessment, Fire safety, Training delivery]
    summary: Support seven sites as a coach first and an inspector second.
    duties:
      - Visit each site every fortnight
      - Review method statements
      - Investigate near misses and share the lessons
    requirements:
      - The NEBOSH construction certificate
      - Three years on building sites
      - Credibility with the trades

  - title: Site Labourer
    region: Cardiff
    category: Skilled trades
    type: full_time
    salaryText: £14 an hour
    ageDays: 10
    deadlineDays: 21
    skills: [Groundworks, Manual handling, Health and safety]
    summary: Start in construction on our first site in Wales. After a year, you can apply for a trade apprenticeship.
    duties:
      - Unload and move materials
      - Keep walkways clear
      - Help the groundworks gang
    requirements:
      - Fitness for outdoor work
      - Punctuality
      - We arrange your CSCS card
