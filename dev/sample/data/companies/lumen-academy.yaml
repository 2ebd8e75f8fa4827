name: Lumen Academy
industry: Education
logo: { symbol: spark, color: '#b7791f' }
about: Lumen teaches data, software and business skills to adults, online and in three city classrooms. Classes have
  at most 16 learners, and every tutor has done the job they teach.
benefits:
  - Any Lumen course for free
  - Paid preparation time
  - Closed between Christmas and New Year
testimonials:
  - quote: Former learners write to tell me about their new jobs. That never gets old.
    authorRole: Tutor
  - quote: We rewrite a lesson as soon as the feedback says so.
    authorRole: Learning designer
jobs:
  - title: Data Skills Tutor
    region: Manchester
    category: Teaching and childcare
    type: freelance
    salaryText: £320 a day
    ageDays: 20
    deadlineDays: 51
    skills: [Training delivery, SQL, Excel, Power BI, Mentoring]
    summary: Teach our evening and weekend analytics courses to people who are changing career. The materials are ready;
      the stories from real work are yours.
    duties:
      - Teach live classes online
      - Give written feedback on projects
      - Hold a weekly drop-in hour
    requirements:
      - Three years as an analyst
      - Some teaching or coaching
      - Two free evenings a week

  - title: Learning Designer
    region: Leeds
    category: Teaching and childcare
    type: remote
    salaryText: £36–42k
    ageDays: 20
    deadlineDays: 8
    skills: [E-learning, Curriculum design, Video editing, Web accessibility]
    summary: Turn an expert's knowledge into a course that a tired adult can follow after work.
    duties:
      - Plan outcomes, exercises and assessments
      - Script and edit short videos
      - Test each lesson with learners
    requirements:
      - A portfolio of online courses
      - Plain, friendly writing
      - Knowledge of accessible design

  - title: English Teacher (ESOL)
    region: Birmingham
    category: Teaching and childcare
    type: part_time
    salaryText: £29 an hour
    ageDays: 17
    deadlineDays: 4
    skills: [English language teaching, Lesson planning, Student assessment, Safeguarding]
    summary: Teach workplace English on three mornings a week to adults who have recently arrived in the city.
    duties:
      - Teach two groups at entry level
      - Prepare learners for speaking exams
      - Track attendance and progress
    requirements:
      - CELTA or an equivalent
      - A year of teaching adults
      - An enhanced DBS check

  - title: Admissions Adviser
    region: London
    category: Customer service
    type: full_time
    salaryText: £30–33k
    ageDays: 3
    deadlineDays: 44
    skills: [Customer service, HubSpot, Interviewing, Coaching]
    summary: Help applicants choose the right course, or tell them honestly that they don't need one.
    duties:
      - Hold 20-minute advice calls
      - Explain fees and bursaries
      - Follow each learner through the first week
    requirements:
      - Experience in advice, recruitment or sales
      - Good listening
      - Orderly records

  - title: Marketing Intern
    region: London
    category: Marketing
    type: internship
    salaryText: £14.80 an hour
    ageDays: 13
    deadlineDays: 11
    skills: [Social media, Copywriting, Email marketing, Photography]
    summary: A six-month paid placement in a team of four, telling the stories of our learners.
    duties:
      - Interview and photograph graduates
      - Schedule posts and newsletters
      - Run one small campaign of your own
    requirements:
      - Something you have written, filmed or posted
      - Curiosity about people
      - No degree needed
