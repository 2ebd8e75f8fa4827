name: Kestrel Logistics
industry: Transport
logo: { symbol: chevrons, color: '#d9730d' }
about: Kestrel moves 30,000 pallets a week for food and homeware brands from five depots. We are family-owned, and a
  third of our managers started on the warehouse floor.
benefits:
  - Licence and CPC training paid in full
  - Overtime at time and a half
  - Free hot meal on every shift
  - Annual profit share
testimonials:
  - quote: They paid for my Class 1, and I am still home every night.
    authorRole: HGV driver
  - quote: If you spot a better way to load a trailer, it is the rule by Friday.
    authorRole: Shift leader
jobs:
  - title: Logistics Coordinator
    region: Manchester
    category: Logistics and warehouse
    type: part_time
    salaryText: £16 an hour
    ageDays: 0
    deadlineDays: 24
    skills: [Route planning, Excel, Scheduling, Customer service]
    summary: Plan tomorrow's deliveries for 35 vehicles from our Trafford Park depot. The hours are 13:00 to 18:00,
      Monday to Friday.
    duties:
      - Build routes that respect drivers' hours
      - Book delivery slots with customers
      - Rearrange the plan when a vehicle is delayed
    requirements:
      - A year in a transport office or similar
      - Good knowledge of roads in the North West
      - Comfort with spreadsheets

  - title: Demand Planner
    region: Manchester
    category: Logistics and warehouse
    type: full_time
    salaryText: £35–40k
    ageDays: 20
    deadlineDays: 9
    skills: [Demand planning, Forecasting, Excel, SAP]
    summary: Tell our depots how many people and trailers they will need, from next week to next Christmas. You will
      work directly with the planners at our ten largest customers.
    duties:
      - Maintain a rolling 13-week volume forecast
      - Lead the monthly planning meeting
      - Track forecast error and explain it
    requirements:
      - Two years in forecasting or supply planning
      - Advanced Excel
      - The confidence to question a customer's numbers

  - title: HGV Driver, Class 1
    region: Birmingham
    category: Driving and delivery
    type: full_time
    salaryText: £41–44k
    ageDays: 23
    deadlineDays: 6
    skills: [HGV driving, Tachograph rules, Manual handling]
    summary: Drive trunk routes between our depots, four days on and four off, with no nights away. No unit in the fleet
      is more than three years old.
    duties:
      - Complete two or three runs a shift
      - Carry out walk-round checks
      - Swap trailers and secure loads
    requirements:
      - A category C+E licence, CPC and tachograph card
      - No more than six penalty points
      - Newly qualified drivers get four weeks with a mentor

  - title: Forklift Driver
    region: Bristol
    category: Logistics and warehouse
    type: full_time
    salaryText: £14.40 an hour
    ageDays: 11
    deadlineDays: 29
    skills: [Forklift operation, Stock control, Health and safety]
    summary: Load and unload trailers at our Avonmouth depot on a fixed early shift, 06:00 to 14:00.
    duties:
      - Put away and retrieve pallets in racking up to ten metres
      - Scan every movement
      - Report damage before it leaves the yard
    requirements:
      - A current counterbalance or reach truck certificate
      - Six months in a warehouse
      - A good safety record

  - title: Warehouse Operative, Weekends
    region: Nottingham
    category: Logistics and warehouse
    type: part_time
    salaryText: £13.90 an hour
    ageDays: 14
    deadlineDays: 6
    skills: [Picking and packing, Manual handling, Teamwork]
    summary: Pick and pack homeware orders on Saturdays and Sundays in a heated warehouse, five minutes from the tram.
    duties:
      - Pick orders with a handheld scanner
      - Pack fragile goods so that they arrive whole
      - Keep your aisle clear and safe
    requirements:
      - Able to lift 15 kg and stay on your feet
      - Aged 18 or over
      - No experience needed

  - title: Customs Administrator
    region: Belfast
    category: Logistics and warehouse
    type: full_time
    salaryText: £28–32k
    ageDays: 15
    deadlineDays: 28
    skills: [Customs clearance, Freight forwarding, Data entry, Regulatory compliance]
    summary: Keep 60 trailers a day moving across the Irish Sea by getting their paperwork right the first time.
    duties:
      - Submit declarations and check commodity codes
      - Chase missing documents before sailing
      - Explain rule changes to customers
    requirements:
      - A year of customs or forwarding work
      - Fast, accurate data entry
      - Composure when a ferry is about to leave

  - title: HGV Technician
    region: Birmingham
    category: Skilled trades
    type: full_time
    salaryText: £44–49k
    ageDays: 20
    deadlineDays: 9
    skills: [Vehicle maintenance, Vehicle diagnostics, Hydraulics, Welding]
    summary: Look after 120 units and 300 trailers in a six-bay workshop. Our first electric trucks arrive this year,
      and you will be trained on them.
    duties:
      - Carry out six-weekly inspections
      - Diagnose brake, air and electrical faults
      - Prepare vehicles for their annual test
    requirements:
      - Level 3 in heavy vehicle maintenance
      - Your own hand tools
      - An HGV licence is useful, or we will fund one

  - title: Warehouse Shift Manager
    region: Glasgow
    category: Logistics and warehouse
    type: full_time
    salaryText: £37–41k
    ageDays: 12
    deadlineDays: 49
    skills: [Warehouse management, Team leadership, Health and safety, Process improvement]
    summary: Lead 40 people on the late shift at our newest depot, and get 30 trailers out by midnight.
    duties:
      - Match people to the day's volume
      - Coach four team leaders
      - Investigate damage and late departures
    requirements:
      - Two years of leading a warehouse team
      - A warehouse management system
      - IOSH Managing Safely
