name: Fernhill Farms
industry: Agriculture
logo: { symbol: hills, color: '#5f7f1c' }
about: Fernhill grows vegetables and fruit on 900 hectares outside Cambridge and keeps a dairy herd and a garden
  centre near Bristol.
benefits:
  - A weekly vegetable box
  - Housing available on the farm
  - Tickets and certificates paid for
testimonials:
  - quote: We try something new on a few fields every season.
    authorRole: Farm manager
  - quote: I know all 220 cows by sight.
    authorRole: Herdsperson
jobs:
  - title: Tractor Driver
    region: Cambridge
    category: Animals and land
    type: full_time
    salaryText: £31–35k plus overtime
    ageDays: 6
    deadlineDays: 10
    skills: [Tractor driving, Crop production, Vehicle maintenance]
    summary: Drill, spray and harvest with modern, satellite-guided machines.
    duties:
      - Carry out field work all year
      - Service your tractor
      - Record every application
    requirements:
      - Two seasons of arable work
      - Spraying certificates are useful
      - Long days at harvest

  - title: Assistant Herdsperson
    region: Bristol
    category: Animals and land
    type: full_time
    salaryText: £29k with a cottage
    ageDays: 7
    deadlineDays: 40
    skills: [Livestock care, Animal care, Record keeping]
    summary: Help care for 220 grazing cows that calve in spring.
    duties:
      - Milk once a day
      - Rear calves
      - Measure grass and move fences
    requirements:
      - A year on a dairy farm
      - Quiet handling of stock
      - Alternate weekends

  - title: Garden Centre Assistant
    region: Bristol
    category: Shop work
    type: part_time
    salaryText: £12.90 an hour
    ageDays: 2
    deadlineDays: 13
    skills: [Horticulture, Retail sales, Visual merchandising, Point of sale]
    summary: Spend Friday to Sunday among the plants, most of which we grow ourselves.
    duties:
      - Advise customers
      - Water and display stock
      - Serve at the till
    requirements:
      - A gardener's knowledge
      - Happy outdoors
      - Able to lift compost bags

  - title: Landscape Gardener
    region: Bristol
    category: Animals and land
    type: full_time
    salaryText: £28–32k
    ageDays: 13
    deadlineDays: 18
    skills: [Landscaping, Horticulture, Groundworks, Van driving]
    summary: Build and plant about 25 private gardens a year in a team of three.
    duties:
      - Lay paths and terraces
      - Plant from a plan
      - Return for seasonal care
    requirements:
      - Two years of landscaping
      - A driving licence
      - An eye for levels
