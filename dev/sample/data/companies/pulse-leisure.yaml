name: Pulse Leisure
industry: Travel and leisure
logo: { symbol: pulse, color: '#d1246e' }
about: A social enterprise that runs 14 pools and gyms for local councils. Every pound of surplus goes back into the
  centres.
benefits:
  - Free membership for you and one other
  - Qualifications paid for
  - Shifts that fit around study
testimonials:
  - quote: I have taught three generations of one family to swim.
    authorRole: Swimming teacher
  - quote: I went from lifeguard to duty manager in two years.
    authorRole: Duty manager
jobs:
  - title: Lifeguard
    region: Cardiff
    category: Sport and beauty
    type: part_time
    salaryText: £12.80 an hour
    ageDays: 15
    deadlineDays: 21
    skills: [Lifeguarding, First aid, Customer service]
    summary: Watch over our 25-metre pool on evenings and weekends. We can put you through the qualification.
    duties:
      - Supervise swimmers
      - Set up lanes and inflatables
      - Test the water and clean the poolside
    requirements:
      - Able to swim 100 metres without stopping
      - Aged 16 or over
      - Steady concentration

  - title: Personal Trainer
    region: Glasgow
    category: Sport and beauty
    type: freelance
    salaryText: £28–40 a session
    ageDays: 24
    deadlineDays: 33
    skills: [Personal training, Group fitness, Nutrition, Coaching]
    summary: Build your own client list among 3,200 members, with no rent for the first three months.
    duties:
      - Train clients one to one
      - Teach two classes a week
      - Welcome new members
    requirements:
      - Level 3 in personal training
      - Your own insurance
      - Skill with beginners

  - title: Swimming Teacher
    region: Edinburgh
    category: Sport and beauty
    type: part_time
    salaryText: £19 an hour
    ageDays: 10
    deadlineDays: 5
    skills: [Swimming instruction, Safeguarding, Lesson planning]
    summary: Teach groups of up to eight children after school, and nervous adults on Saturdays.
    duties:
      - Plan and teach half-hour lessons
      - Record progress
      - Talk to parents
    requirements:
      - A level 2 teaching qualification
      - PVG membership
      - Endless encouragement

  - title: Leisure Centre Duty Manager
    region: Belfast
    category: Sport and beauty
    type: full_time
    salaryText: £29–32k
    ageDays: 22
    deadlineDays: 31
    skills: [Operations management, Team leadership, Health and safety, Cash handling]
    summary: Take charge of the building, 15 colleagues and up to 1,500 visitors a day.
    duties:
      - Open and close the centre
      - Lead in emergencies
      - Manage rotas and takings
    requirements:
      - A year as a supervisor
      - A pool plant certificate, or readiness to train
      - Shift work
