name: Copperleaf Bakery
industry: Food and drink
about: Two shops and a railway arch in Leeds, where 19 of us bake sourdough and pastries for the neighbourhood.
benefits:
  - A loaf every day
  - Closed on Mondays and for two weeks in January
testimonials:
  - quote: I learned more in six months here than in two years at college.
    authorRole: Baker
jobs:
  - title: Baker
    region: Leeds
    category: Food and hospitality
    type: full_time
    salaryText: £28–31k
    ageDays: 8
    deadlineDays: 21
    skills: [Baking, Pastry, Food safety]
    summary: Mix, shape and bake 600 loaves a day with three others. Shifts run from 04:00 to noon.
    duties:
      - Work each station in turn
      - Laminate croissants
      - Suggest a weekend special
    requirements:
      - A year in a craft bakery
      - Able to lift 16 kg sacks
      - A reliable alarm clock

  - title: Counter Assistant, Saturdays
    region: Leeds
    category: Shop work
    type: part_time
    salaryText: £12.80 an hour
    ageDays: 22
    deadlineDays: 4
    skills: [Customer service, Cash handling, Allergen awareness, Barista skills]
    summary: Serve the Saturday queue at our Chapel Allerton shop.
    duties:
      - Sell bread and make coffee
      - Answer allergen questions accurately
      - Clean down at three
    requirements:
      - A quick smile
      - Simple mental arithmetic
      - This can be your first job
