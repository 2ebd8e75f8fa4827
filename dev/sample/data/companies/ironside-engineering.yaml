name: Ironside Engineering
industry: Manufacturing
logo: { symbol: hexagon, color: '#48536b' }
about: We machine and weld precision parts for trains, turbines and aircraft. The firm has stood on the same
  Sheffield street since 1952 and has a second works in Belfast.
benefits:
  - A 37-hour week over four and a half days
  - Paid overtime
  - Our own training school
  - 8% employer pension contribution
testimonials:
  - quote: No two weeks bring the same part.
    authorRole: CNC machinist
  - quote: They bought the machine that we asked for.
    authorRole: Cell leader
jobs:
  - title: CNC Machinist
    region: Sheffield
    category: Production
    type: full_time
    salaryText: £35–41k
    ageDays: 16
    deadlineDays: 31
    skills: [CNC machining, Technical drawings, Metrology, Machine operation]
    summary: Set and run five-axis mills on small batches in titanium and stainless steel.
    duties:
      - Set tools and prove new programs
      - Hold tolerances of ten microns
      - Inspect your first parts
    requirements:
      - A machining apprenticeship
      - Heidenhain or Fanuc controls
      - Alternating early and late shifts

  - title: Welder and Fabricator
    region: Belfast
    category: Skilled trades
    type: full_time
    salaryText: £34–39k
    ageDays: 2
    deadlineDays: 54
    skills: [Welding, Metal fabrication, Technical drawings]
    summary: Build frames for new trams in a clean, well-ventilated shop.
    duties:
      - MIG and TIG weld steel and aluminium
      - Assemble from drawings
      - Prepare joints for ultrasonic testing
    requirements:
      - Three years of fabrication
      - A weld test at interview
      - We pay for your codings

  - title: Mechanical Design Engineer
    region: Sheffield
    category: Engineering
    type: full_time
    salaryText: £42–50k
    ageDays: 23
    deadlineDays: 32
    skills: [SolidWorks, Mechanical engineering, Finite element analysis, CAD]
    summary: Design fixtures and customer parts, 20 metres from the people who will make them.
    duties:
      - Model and draw components
      - Check strength and fatigue
      - Take cost out of customers' designs
    requirements:
      - A mechanical engineering degree or HND
      - Three years of 3D CAD
      - Geometric tolerancing

  - title: Quality Inspector
    region: Sheffield
    category: Production
    type: full_time
    salaryText: £31–35k
    ageDays: 3
    deadlineDays: 28
    skills: [Metrology, Quality control, ISO 9001, Root cause analysis]
    summary: Yours is the last signature before a part goes on an aircraft.
    duties:
      - Program and run measuring machines
      - Write first article reports
      - Trace defects with the machinists
    requirements:
      - Two years of precision inspection
      - Fluent reading of drawings
      - Willingness to say no

  - title: Production Planner
    region: Belfast
    category: Production
    type: full_time
    salaryText: £33–37k
    ageDays: 10
    deadlineDays: 7
    skills: [Production planning, ERP, Excel, Lean manufacturing]
    summary: Schedule 300 live orders through 26 machines, and give customers dates that we can keep.
    duties:
      - Release and sequence work orders
      - Order material in time
      - Lead the morning meeting
    requirements:
      - Two years of planning in a factory
      - An ERP system and Excel
      - Persistence

  - title: Engineering Placement
    region: Sheffield
    category: Engineering
    type: internship
    salaryText: £23k
    ageDays: 3
    deadlineDays: 37
    skills: [CAD, Lean manufacturing, Problem solving]
    summary: Twelve months across design, machining and quality, ending with an improvement project of your own.
    duties:
      - Time and map processes
      - Design simple fixtures
      - Learn to run a lathe
    requirements:
      - Two years of an engineering degree
      - A liking for making
      - Safety boots are on us
