name: Keystone Homes
industry: Property
logo: { symbol: roof, color: '#2a6f97' }
about: Keystone lets and manages 7,500 homes in five cities. We own every building that we manage, so repairs are
  ours to get right.
benefits:
  - 20% off rent in our buildings
  - Professional qualifications funded
  - Your birthday off
testimonials:
  - quote: I have the budget to fix a problem the first time.
    authorRole: Property manager
  - quote: No commission means no pressure on anyone.
    authorRole: Lettings adviser
jobs:
  - title: Property Manager
    region: Liverpool
    category: Cleaning and facilities
    type: full_time
    salaryText: £32–36k
    ageDays: 24
    deadlineDays: 31
    skills: [Property management, Complaint handling, Fire safety, Supplier management]
    summary: Look after 320 flats in two converted warehouses on the docks.
    duties:
      - Inspect homes and shared areas
      - Arrange repairs and safety checks
      - Handle renewals and deposits
    requirements:
      - Two years in residential management
      - Knowledge of landlords' duties
      - Follow-through

  - title: Lettings Adviser
    region: Manchester
    category: Sales
    type: full_time
    salaryText: £28–31k
    ageDays: 2
    deadlineDays: 41
    skills: [Lettings, Customer service, CRM, Negotiation]
    summary: Show people round our new building in Ancoats and help them move in.
    duties:
      - Answer enquiries within two hours
      - Hold viewings
      - Complete references and agreements
    requirements:
      - Experience in sales or hospitality
      - Alternate Saturdays
      - Careful paperwork

  - title: Plumber
    region: Leeds
    category: Skilled trades
    type: full_time
    salaryText: £36–39k plus van
    ageDays: 20
    deadlineDays: 15
    skills: [Plumbing, Building maintenance, Tiling, Customer service]
    summary: Handle about six repairs a day in occupied homes, all within the ring road.
    duties:
      - Fix leaks, taps and showers
      - Refit bathrooms between tenancies
      - Cover emergencies one week in six
    requirements:
      - NVQ level 2 in plumbing
      - A driving licence
      - Tidy work

  - title: Building Surveyor
    region: Birmingham
    category: Engineering
    type: full_time
    salaryText: £47–54k
    ageDays: 2
    deadlineDays: 23
    skills: [Building surveying, Building regulations, Contract management, Cost estimating]
    summary: Plan and oversee the insulation of 1,100 older homes.
    duties:
      - Survey condition and diagnose damp
      - Specify and tender work
      - Inspect it before we pay
    requirements:
      - A building surveying degree
      - Three years in housing
      - Retrofit training is funded

  - title: Painter and Decorator
    region: Liverpool
    category: Skilled trades
    type: freelance
    salaryText: £185 a day
    ageDays: 9
    deadlineDays: 19
    skills: [Painting and decorating, Plastering, Time management]
    summary: Redecorate empty flats between tenancies. We supply the paint and at least three days of work a week.
    duties:
      - Fill, sand and paint
      - Patch plaster
      - Finish a one-bedroom flat in two days
    requirements:
      - Two references
      - Your own tools
      - Public liability insurance
