name: Harbour Health
industry: Health care
logo: { symbol: cross, color: '#0c8a5f' }
about: Harbour Health runs three hospitals and eleven community clinics in Yorkshire and on Merseyside. We are a
  not-for-profit, and we publish our staffing levels on every ward door.
benefits:
  - Rotas published eight weeks ahead
  - Professional registration fees paid
  - On-site nursery in Leeds
  - 10% employer pension contribution
testimonials:
  - quote: I chose my own shift pattern when I came back from maternity leave.
    authorRole: Staff nurse
  - quote: They funded my nursing degree while I worked as an assistant.
    authorRole: Ward sister
jobs:
  - title: Registered Nurse, Cardiology
    region: Leeds
    category: Nursing and medicine
    type: full_time
    salaryText: £35–42k
    ageDays: 0
    deadlineDays: 3
    skills: [Adult nursing, Cardiac care, ECG, Medication administration, Care planning]
    summary: Our 24-bed cardiology ward cares for patients before and after angioplasty and pacemaker surgery. You will
      look after no more than six patients by day, with a practice educator on the ward.
    duties:
      - Assess, plan and review each patient's care
      - Monitor heart rhythms and act on changes
      - Prepare patients and their families for going home
    requirements:
      - Current NMC registration as an adult nurse
      - Six months on an acute ward
      - Willingness to work days, nights and one weekend in three

  - title: Reporting Specialist
    region: Leeds
    category: Data and analytics
    type: full_time
    salaryText: £34–39k
    ageDays: 5
    deadlineDays: 16
    skills: [SQL, Excel, Power BI, Data governance]
    summary: Ward managers rely on our figures to plan beds and staff. You will produce the waiting list and occupancy
      reports, and help us move them from spreadsheets to a proper warehouse.
    duties:
      - Publish daily bed and waiting list reports
      - Submit national returns on time
      - Trace errors back to their source and get them fixed
    requirements:
      - Good SQL and advanced Excel
      - Experience of regular reporting to fixed deadlines
      - Discretion with patient information

  - title: Healthcare Assistant
    region: Sheffield
    category: Nursing and medicine
    type: part_time
    salaryText: £13.20 an hour
    ageDays: 20
    deadlineDays: 13
    skills: [Patient care, Personal care, Manual handling, Infection control]
    summary: Work two long days a week on our rehabilitation ward, helping older patients regain their independence. You
      will complete the Care Certificate in paid time.
    duties:
      - Help patients wash, dress, eat and move about
      - Take and record observations
      - Tell the nurse in charge when something changes
    requirements:
      - Kindness and reliability
      - Experience of caring for someone, paid or not
      - An enhanced DBS check, which we pay for

  - title: Physiotherapist
    region: Liverpool
    category: Nursing and medicine
    type: full_time
    salaryText: £38–46k
    ageDays: 8
    deadlineDays: 13
    skills: [Physiotherapy, Rehabilitation, Clinical assessment, Electronic health records]
    summary: Run your own outpatient list at our Wavertree clinic, with 45 minutes for every new patient and a fully
      equipped gym.
    duties:
      - Assess and treat musculoskeletal conditions
      - Lead a weekly class for people with new knees and hips
      - Supervise one student a term
    requirements:
      - HCPC registration
      - Two years of practice, including outpatients
      - An interest in persistent pain

  - title: Diagnostic Radiographer
    region: Leeds
    category: Nursing and medicine
    type: full_time
    salaryText: £37–45k
    ageDays: 2
    deadlineDays: 37
    skills: [Radiography, Patient care, Basic life support, Quality assurance]
    summary: Our imaging department opened last spring with four digital rooms and two CT scanners. You will rotate
      through all of them, and through theatres.
    duties:
      - Take X-rays for inpatients, outpatients and urgent care
      - Carry out daily equipment checks
      - Train in CT during your first year
    requirements:
      - A degree in diagnostic radiography
      - HCPC registration
      - New graduates are welcome

  - title: Medical Secretary
    region: Sheffield
    category: Administration
    type: part_time
    salaryText: £26k pro rata
    ageDays: 18
    deadlineDays: 29
    skills: [Medical terminology, Touch typing, Diary management, Microsoft Word]
    summary: Support three respiratory consultants for 22 hours a week. For many of their patients, you will be the
      voice of the department.
    duties:
      - Prepare clinic letters within two working days
      - Manage clinic diaries and chase results
      - Answer patients' calls about appointments
    requirements:
      - Accurate audio typing
      - Secretarial experience, ideally in health care
      - A reassuring telephone manner

  - title: Pharmacy Technician
    region: Liverpool
    category: Nursing and medicine
    type: full_time
    salaryText: £29–34k
    ageDays: 7
    deadlineDays: 32
    skills: [Dispensing, Stock control, Medication administration, Record keeping]
    summary: Split your week between the dispensary and the wards, making sure that nobody waits for medicines on the
      day they go home.
    duties:
      - Take medicine histories on admission
      - Dispense and check discharge prescriptions
      - Keep ward stocks and controlled drug records in order
    requirements:
      - GPhC registration
      - Hospital or community pharmacy experience
      - An accuracy checking qualification, or the wish to gain one

  - title: Ward Clerk
    region: Leeds
    category: Administration
    type: full_time
    salaryText: £24–26k
    ageDays: 75
    deadlineDays: -25
    skills: [Data entry, Reception, Record keeping]
    summary: Run the front desk of a busy surgical ward.
    duties:
      - Record admissions and discharges
      - Answer calls from relatives
      - Book transport and follow-up visits
    requirements:
      - Office experience
      - Accuracy despite interruptions
      - Discretion

  - title: Community Midwife
    region: Sheffield
    category: Nursing and medicine
    type: full_time
    salaryText: £38–46k
    ageDays: 14
    deadlineDays: 14
    skills: [Midwifery, Clinical assessment, Safeguarding, Care planning]
    summary: See the same 35 women from their first appointment to a month after the birth, in a team of seven.
    duties:
      - Run antenatal clinics
      - Attend births at home and in our birth centre
      - Support feeding and recovery
    requirements:
      - NMC registration as a midwife
      - A completed preceptorship
      - Use of a car

  - title: Dental Nurse
    region: Liverpool
    category: Nursing and medicine
    type: part_time
    salaryText: £14.60 an hour
    ageDays: 11
    deadlineDays: 23
    skills: [Dental nursing, Infection control, Patient care]
    summary: Work three days a week in a clinic for children and anxious adults.
    duties:
      - Assist at the chairside
      - Sterilise instruments
      - Put nervous patients at ease
    requirements:
      - GDC registration
      - A year in practice
      - Sedation training is useful
