name: Powell Foods
industry: Food and drink
logo: { symbol: leaf, color: '#4d8a1f' }
about: We make soups, sauces and ready meals for supermarkets at two sites in Cardiff and Liverpool. The Powell
  family still tastes every new recipe.
benefits:
  - Four-day shift pattern
  - Subsidised canteen and staff shop
  - Free bus from the city centre
  - Life assurance
testimonials:
  - quote: You can see what you made today on a shelf tomorrow.
    authorRole: Line leader
  - quote: The engineering budget is real. We fix causes, not symptoms.
    authorRole: Maintenance engineer
jobs:
  - title: Production Operative
    region: Cardiff
    category: Production
    type: full_time
    salaryText: £13.30 an hour
    ageDays: 11
    deadlineDays: 50
    skills: [Machine operation, Food safety, Quality control, Teamwork]
    summary: Work on the line that fills 90,000 pots of soup a day. You will learn three stations in your first three
      months, with a pay rise for each.
    duties:
      - Load, run and clean filling machines
      - Check weights, seals and labels
      - Change the line over between recipes
    requirements:
      - Care in following written instructions
      - Comfort in a chilled room
      - We provide food hygiene training

  - title: Quality Assurance Technician
    region: Liverpool
    category: Science and research
    type: full_time
    salaryText: £27–30k
    ageDays: 17
    deadlineDays: 37
    skills: [HACCP, Quality assurance, Allergen awareness, Microbiology]
    summary: You have the authority to stop a line, and we expect you to use it.
    duties:
      - Audit hygiene and allergen controls on each shift
      - Take swabs and product samples
      - Investigate complaints to their cause
    requirements:
      - Level 3 food safety or HACCP
      - A year in food manufacturing
      - Firmness and tact

  - title: Maintenance Engineer
    region: Cardiff
    category: Engineering
    type: full_time
    salaryText: £46–50k
    ageDays: 16
    deadlineDays: 60
    skills: [Preventive maintenance, PLC programming, Hydraulics, Root cause analysis]
    summary: Keep cookers, fillers and packing robots running, on a four on, four off pattern. Seven in ten of our jobs
      are planned, and we want it to be nine.
    duties:
      - Carry out planned maintenance
      - Trace electrical and mechanical faults
      - Lead one improvement project a quarter
    requirements:
      - A completed engineering apprenticeship
      - Fault finding on Siemens or Allen-Bradley controllers
      - Experience of fast production lines

  - title: Development Chef
    region: Cardiff
    category: Food and hospitality
    type: full_time
    salaryText: £36–41k
    ageDays: 7
    deadlineDays: 5
    skills: [Cooking, Menu planning, Nutrition, Food safety]
    summary: Swap evening service for a test kitchen. You will create dishes that taste as good from a 500-litre kettle
      as from a pan.
    duties:
      - Develop about 30 recipes a year
      - Present them to supermarket buyers
      - Attend the first factory runs
    requirements:
      - Five years in professional kitchens
      - Precise recipe writing and costing
      - Wide knowledge of world cuisines

  - title: Commercial Analyst
    region: Liverpool
    category: Accounting and finance
    type: full_time
    salaryText: £37–42k
    ageDays: 9
    deadlineDays: 2
    skills: [Excel, Forecasting, Financial analysis, SQL, Power BI]
    summary: Work out what each product really earns once ingredients, promotions and waste are counted, and help
      account managers act on it.
    duties:
      - Report margin by product and customer
      - Model the effect of ingredient prices
      - Evaluate promotions after they end
    requirements:
      - Two years in commercial or finance analysis
      - Advanced Excel
      - Ease in talking to sales teams

  - title: Hygiene Operative, Nights
    region: Liverpool
    category: Cleaning and facilities
    type: full_time
    salaryText: £14.80 an hour
    ageDays: 19
    deadlineDays: 19
    skills: [Commercial cleaning, COSHH, Food safety]
    summary: When production stops at 22:00, your team strips and cleans the lines so that they can start again at six.
    duties:
      - Dismantle and wash equipment
      - Measure and use chemicals safely
      - Sign off each clean
    requirements:
      - Able to work Sunday to Thursday nights
      - Attention to detail
      - Industrial cleaning experience is useful
