name: Ashgrove Schools Trust
industry: Education
logo: { symbol: book, color: '#1d6b4f' }
about: We are nine primary and two secondary schools in the West and East Midlands. Teachers plan together, and
  nobody is expected to answer email after six.
benefits:
  - Teachers' or local government pension
  - Planning time that you can take at home
  - Priority admission for your children
testimonials:
  - quote: Shared planning gave me my Sundays back.
    authorRole: Year 4 teacher
  - quote: I trained as a teacher here after five years as an assistant.
    authorRole: Science teacher
jobs:
  - title: Primary Teacher, Year 2
    region: Birmingham
    category: Teaching and childcare
    type: full_time
    salaryText: £33–45k
    ageDays: 10
    deadlineDays: 9
    skills: [Teaching, Phonics, Lesson planning, Classroom management, Safeguarding]
    summary: Teach a class of 28 at Ashgrove Park, with a full-time assistant and a partner teacher next door.
    duties:
      - Teach the full curriculum
      - Assess reading every half term
      - Build trust with families
    requirements:
      - Qualified teacher status
      - Experience of teaching phonics
      - Early career teachers are welcome

  - title: Maths Teacher
    region: Nottingham
    category: Teaching and childcare
    type: full_time
    salaryText: £33–51k
    ageDays: 23
    deadlineDays: 43
    skills: [Teaching, Mathematics, Student assessment, Classroom management]
    summary: Join a department of nine that teaches from Year 7 to Further Maths. Detentions are run centrally.
    duties:
      - Teach 20 hours a week
      - Improve one shared unit each term
      - Look after a tutor group
    requirements:
      - Qualified teacher status
      - A degree with substantial mathematics
      - Belief that every child can learn it

  - title: Teaching Assistant, SEN
    region: Birmingham
    category: Teaching and childcare
    type: part_time
    salaryText: £13.30 an hour, term time
    ageDays: 1
    deadlineDays: 8
    skills: [Special educational needs, Autism support, Safeguarding, Childcare]
    summary: Support two autistic pupils in Year 3, from 08:30 to 13:00.
    duties:
      - Adapt lessons with the class teacher
      - Run short speech and play sessions
      - Share each day's news with parents
    requirements:
      - Experience with autistic children
      - GCSE English and maths
      - Calm and consistency

  - title: Nursery Practitioner
    region: Nottingham
    category: Teaching and childcare
    type: full_time
    salaryText: £25–27k
    ageDays: 7
    deadlineDays: 13
    skills: [Early years education, Childcare, First aid, Safeguarding]
    summary: Be the key person for eight three-year-olds in a nursery with its own patch of woodland.
    duties:
      - Plan play indoors and out
      - Observe and record progress
      - Help children settle in
    requirements:
      - A level 3 early years qualification
      - Paediatric first aid, or readiness to train
      - A good pair of wellies

  - title: IT Support Technician
    region: Birmingham
    category: IT and networks
    type: full_time
    salaryText: £26–29k
    ageDays: 13
    deadlineDays: 36
    skills: [IT support, Microsoft 365, Active Directory, Computer networking]
    summary: Keep 1,400 laptops and 120 classroom screens working across four schools.
    duties:
      - Answer requests in person and remotely
      - Set up accounts and devices
      - Help with summer upgrades
    requirements:
      - A year in IT support
      - Clear explanations
      - A way to travel between schools

  - title: School Caretaker
    region: Nottingham
    category: Cleaning and facilities
    type: full_time
    salaryText: £25–27k
    ageDays: 13
    deadlineDays: 13
    skills: [Building maintenance, Fire safety, Painting and decorating, Landscaping]
    summary: Open the school at seven and keep it safe, warm and in good repair.
    duties:
      - Carry out small repairs
      - Test alarms and water weekly
      - Supervise contractors
    requirements:
      - Good practical skills
      - Orderly records
      - An enhanced DBS check
