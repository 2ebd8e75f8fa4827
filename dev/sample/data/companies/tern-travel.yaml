name: Tern Travel
industry: Travel and leisure
logo: { symbol: sail, color: '#0a86a8' }
about: Tern arranges rail and walking holidays in 19 countries. We are 110 people, and every one of us takes a trip
  each year to check it.
benefits:
  - A free research trip every year
  - Two extra days off when you travel by train
  - Work from abroad for four weeks a year
testimonials:
  - quote: I have walked most of the routes I sell.
    authorRole: Travel consultant
  - quote: Small enough that your idea is on the website next week.
    authorRole: Content editor
jobs:
  - title: Travel Consultant
    region: Edinburgh
    category: Sales
    type: full_time
    salaryText: £27–30k plus team bonus
    ageDays: 1
    deadlineDays: 20
    skills: [Travel booking, Customer service, Upselling, CRM]
    summary: 'Customers call with a rough idea and leave with an itinerary. Every enquiry comes to you: there is no cold
      calling.'
    duties:
      - Plan and price tailor-made rail trips
      - Book trains, hotels and luggage transfers
      - Help travellers when a connection fails
    requirements:
      - A year in sales or service
      - First-hand knowledge of Europe
      - Accuracy with dates and names

  - title: Walking Tour Leader
    region: Edinburgh
    category: Sport and beauty
    type: freelance
    salaryText: £165 a day plus expenses
    ageDays: 9
    deadlineDays: 7
    skills: [Tour guiding, First aid, Risk assessment, Public speaking]
    summary: Lead groups of up to twelve on week-long walks in the Highlands between April and October. You choose your
      weeks.
    duties:
      - Guide daily walks of 10 to 18 km
      - Adapt routes to weather and ability
      - Bring the history and wildlife to life
    requirements:
      - The Mountain Leader award
      - A current outdoor first aid certificate
      - Availability for at least six weeks

  - title: SEO and Content Editor
    region: Manchester
    category: Marketing
    type: remote
    salaryText: £33–38k
    ageDays: 18
    deadlineDays: 30
    skills: [SEO, Copywriting, Google Analytics, Content marketing, WordPress]
    summary: Half of our bookings begin with one of our route guides. You will decide which to write next and keep the
      other 400 accurate.
    duties:
      - Research what travellers search for
      - Write and commission guides
      - Report on visits and enquiries
    requirements:
      - Published travel or lifestyle writing
      - Two years of practical SEO
      - An eye for a wrong timetable

  - title: Revenue Analyst
    region: Manchester
    category: Data and analytics
    type: part_time
    salaryText: £38k pro rata
    ageDays: 2
    deadlineDays: 27
    skills: [Revenue management, Excel, Forecasting, SQL]
    summary: Three days a week, decide how many rooms we hold for each departure and when to release them.
    duties:
      - Forecast bookings for 900 departures
      - Recommend price changes
      - Report weekly to the product managers
    requirements:
      - Experience of forecasting or pricing
      - Strong Excel and basic SQL
      - 'Independence: you are our only analyst'

  - title: Accounts Assistant
    region: Manchester
    category: Accounting and finance
    type: full_time
    salaryText: £26–28k
    ageDays: 15
    deadlineDays: 22
    skills: [Accounts payable, Reconciliation, Xero, Invoicing]
    summary: Pay 700 small hotels and guides on time, in six currencies.
    duties:
      - Match invoices to bookings
      - Prepare the weekly payment run
      - Reconcile bank and card accounts
    requirements:
      - A year in a purchase ledger role
      - Tidy, methodical work
      - AAT study support is available
