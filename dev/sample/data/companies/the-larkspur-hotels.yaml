name: The Larkspur Hotels
industry: Hospitality
logo: { symbol: petals, color: '#b83280' }
about: Six small hotels in old buildings, each with a restaurant that locals book. Tips go to the team in full, and
  nobody works a split shift.
benefits:
  - All tips shared equally
  - Two days off in a row
  - Meals on duty
  - £45 stays at any of our hotels
testimonials:
  - quote: The first kitchen I have worked in where nobody shouts.
    authorRole: Chef de partie
  - quote: I moved from Bristol to Edinburgh and kept my job.
    authorRole: Receptionist
jobs:
  - title: Sous Chef
    region: Edinburgh
    category: Food and hospitality
    type: full_time
    salaryText: £36–39k plus tips
    ageDays: 3
    deadlineDays: 15
    skills: [Cooking, Kitchen management, Menu planning, Food safety, Allergen awareness]
    summary: Be second in a brigade of nine, cooking a short Scottish menu for 70 covers. The week is 45 hours over four
      days.
    duties:
      - Run the pass three nights a week
      - Write dishes with the head chef
      - Order, cost and train
    requirements:
      - Two years as a senior chef de partie or above
      - Fresh food experience
      - Level 3 food hygiene

  - title: Hotel Receptionist
    region: Cambridge
    category: Food and hospitality
    type: full_time
    salaryText: £26k plus tips
    ageDays: 19
    deadlineDays: 19
    skills: [Reception, Hotel reservations, Customer service, Complaint handling]
    summary: Welcome guests to our 38 rooms by the river, on early and late shifts.
    duties:
      - Check guests in and out
      - Take bookings by phone and email
      - Recommend the walks and pubs that you like yourself
    requirements:
      - A warm, unhurried manner
      - Experience with the public
      - A second language is welcome

  - title: Café Barista
    region: Bristol
    category: Food and hospitality
    type: part_time
    salaryText: £13 an hour plus tips
    ageDays: 6
    deadlineDays: 59
    skills: [Barista skills, Cash handling, Food preparation, Customer service]
    summary: Our lobby café serves 300 coffees before lunch. Join it for three mornings a week.
    duties:
      - Dial in and pour to a high standard
      - Serve pastries and light breakfasts
      - Learn the regulars' orders
    requirements:
      - Six months on an espresso machine
      - Able to start at 06:30
      - Speed without fuss

  - title: Housekeeping Supervisor
    region: London
    category: Cleaning and facilities
    type: full_time
    salaryText: £31k plus tips
    ageDays: 10
    deadlineDays: 58
    skills: [Housekeeping, Team leadership, COSHH, Stock control]
    summary: Lead eight room attendants at our 52-room hotel in Clerkenwell.
    duties:
      - Plan the day and inspect rooms
      - Train new colleagues
      - Manage linen and supplies
    requirements:
      - Two years in hotel housekeeping
      - A sharp eye
      - Fairness when sharing out work

  - title: Bartender
    region: Glasgow
    category: Food and hospitality
    type: part_time
    salaryText: £13.20 an hour plus tips
    ageDays: 23
    deadlineDays: 11
    skills: [Bartending, Wine service, Table service, Upselling]
    summary: Work Thursday to Saturday evenings in a 40-seat bar with 120 whiskies. We pay for your taxi home.
    duties:
      - Make classic and house cocktails
      - Guide guests through the list
      - Close and restock the bar
    requirements:
      - A year behind a bar
      - Aged 18 or over
      - An interest in whisky

  - title: Wedding and Events Coordinator
    region: Cambridge
    category: Food and hospitality
    type: full_time
    salaryText: £30–34k
    ageDays: 24
    deadlineDays: 60
    skills: [Event planning, Budgeting, Supplier management, Customer service]
    summary: Take 45 weddings a year from the first viewing to the last dance.
    duties:
      - Show couples round and prepare quotes
      - Brief the kitchen and suppliers
      - Run the day itself
    requirements:
      - Two years in events
      - Faultless organisation
      - Most Saturdays from May to September

  - title: Spa Therapist
    region: Bristol
    category: Sport and beauty
    type: part_time
    salaryText: £14.50 an hour plus tips
    ageDays: 15
    deadlineDays: 52
    skills: [Massage, Beauty therapy, Customer service]
    summary: Give up to five treatments a day, with a proper break between them, from Friday to Sunday.
    duties:
      - Give massages and facials
      - Take a health history first
      - Keep your room immaculate
    requirements:
      - Level 3 in beauty therapy or massage
      - A year in a spa or salon
      - A calm presence
