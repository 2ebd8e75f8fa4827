name: Brightmart
industry: Retail
logo: { symbol: sun, color: '#d92d43' }
about: Brightmart is a chain of 140 neighbourhood supermarkets. Most of our customers walk to us, and most of our
  colleagues do too.
benefits:
  - 15% off your shopping
  - Guaranteed minimum hours
  - Paid breaks
  - Shift swaps from your phone
testimonials:
  - quote: I came for a Christmas job and now I run the store.
    authorRole: Store manager
  - quote: My hours fit around the school run.
    authorRole: Customer assistant
jobs:
  - title: Customer Assistant
    region: Cardiff
    category: Shop work
    type: part_time
    salaryText: £12.90 an hour
    ageDays: 14
    deadlineDays: 10
    skills: [Customer service, Cash handling, Point of sale, Stock control]
    summary: Join the team of 18 at our Canton store for 16 hours a week, including one weekend shift.
    duties:
      - Serve at the tills and help at self-checkout
      - Fill shelves and check dates
      - Bake off bread in the morning
    requirements:
      - A friendly manner
      - Good timekeeping
      - No experience needed

  - title: Store Manager
    region: Nottingham
    category: Shop work
    type: full_time
    salaryText: £38–44k plus bonus
    ageDays: 2
    deadlineDays: 35
    skills: [Store management, Team leadership, Scheduling, Budgeting, Loss prevention]
    summary: 'Take charge of our Sherwood store: 32 colleagues, £6 million of sales and a refit due in the autumn.'
    duties:
      - Recruit, train and schedule the team
      - Keep shelves full and waste low
      - Represent the store in the neighbourhood
    requirements:
      - Two years of managing a shop or restaurant
      - A record of developing supervisors
      - Flexibility to work one weekend in two

  - title: Pricing Analyst
    region: Manchester
    category: Data and analytics
    type: full_time
    salaryText: £35–41k
    ageDays: 2
    deadlineDays: 20
    skills: [Pricing, SQL, Excel, A/B testing, Tableau]
    summary: We change 600 prices a week. You will work out which changes pay for themselves and which only annoy customers.
    duties:
      - Compare our prices with competitors' each week
      - Design store trials and read the results
      - Advise buyers before supplier negotiations
    requirements:
      - A year in an analytical role
      - SQL and Excel
      - Curiosity about how people shop

  - title: Assistant Buyer, Fresh Food
    region: Manchester
    category: Logistics and warehouse
    type: full_time
    salaryText: £31–35k
    ageDays: 11
    deadlineDays: 5
    skills: [Retail buying, Negotiation, Supplier management, Excel]
    summary: Help choose the fruit and vegetables for 140 stores. Expect a day a week on farms and in packhouses.
    duties:
      - Agree weekly volumes with growers
      - Run tastings and range reviews
      - Track sales, margin and waste
    requirements:
      - A year in buying or merchandising
      - Good mental arithmetic
      - A driving licence

  - title: Home Delivery Driver
    region: Glasgow
    category: Driving and delivery
    type: part_time
    salaryText: £13.70 an hour
    ageDays: 19
    deadlineDays: 22
    skills: [Van driving, Customer service, Manual handling]
    summary: Deliver groceries around the Southside in an electric van, three evenings a week.
    duties:
      - Make about 18 deliveries a shift
      - Carry shopping to the door, tenement stairs included
      - Explain substitutions and handle refunds
    requirements:
      - A full licence held for a year
      - Able to lift 15 kg
      - A cheerful word in any weather

  - title: Security Officer
    region: London
    category: Security and safety
    type: full_time
    salaryText: £15.10 an hour
    ageDays: 3
    deadlineDays: 17
    skills: [Security guarding, CCTV operation, Conflict resolution, First aid]
    summary: Keep colleagues and customers safe across three stores in Hackney. You will be employed by us, not by an
      agency.
    duties:
      - Be a visible, approachable presence
      - Calm difficult situations
      - Prepare evidence for the police
    requirements:
      - A current SIA licence
      - A checkable five-year work history
      - Clear incident reports
