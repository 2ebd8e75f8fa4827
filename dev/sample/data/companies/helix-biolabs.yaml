name: Helix Biolabs
industry: Life sciences
logo: { symbol: dots, color: '#0b7fc2' }
about: Helix develops blood tests that detect infections in under an hour. Our 190 scientists and engineers work in
  Cambridge and at our factory in Belfast.
benefits:
  - Share options
  - One conference a year
  - Shuttle from the station
  - Private medical and dental cover
testimonials:
  - quote: A test that I worked on is now used in my local hospital.
    authorRole: Senior scientist
  - quote: Failed experiments get presented too.
    authorRole: Research assistant
jobs:
  - title: Laboratory Technician
    region: Cambridge
    category: Science and research
    type: full_time
    salaryText: £27–31k
    ageDays: 19
    deadlineDays: 50
    skills: [Laboratory techniques, PCR, Cell culture, Record keeping]
    summary: Prepare the samples and reagents on which 20 scientists depend.
    duties:
      - Extract DNA and run PCR plates
      - Calibrate instruments
      - Keep the sample inventory exact
    requirements:
      - A degree or apprenticeship in bioscience
      - Careful pipetting
      - Complete lab notes

  - title: Bioinformatics Scientist
    region: Cambridge
    category: Science and research
    type: full_time
    salaryText: £52–63k
    ageDays: 12
    deadlineDays: 58
    skills: [Bioinformatics, Python, R, Statistics, Linux]
    summary: Choose the genetic targets for our next panel, from 200,000 bacterial genomes.
    duties:
      - Build reproducible pipelines
      - Design primers with the lab team
      - Write analyses for regulators
    requirements:
      - A PhD or equivalent experience
      - Python or R under version control
      - Knowledge of microbial genomics

  - title: Clinical Trials Coordinator
    region: London
    category: Science and research
    type: full_time
    salaryText: £38–44k
    ageDays: 2
    deadlineDays: 57
    skills: [Clinical trials, Project management, Data protection, Stakeholder management]
    summary: Run a study of 2,400 patients in six emergency departments.
    duties:
      - Set up sites and train research nurses
      - Track recruitment
      - Keep the trial file ready for inspection
    requirements:
      - Two years in clinical research
      - Current GCP training
      - Travel one day a week

  - title: Embedded C++ Engineer
    region: Cambridge
    category: Software development
    type: full_time
    salaryText: £60–74k
    ageDays: 19
    deadlineDays: 50
    skills: [C++, C, Embedded systems, Electronics, Software testing]
    summary: Write the firmware that controls heat, pumps and optics in a device the size of a toaster.
    duties:
      - Develop control code for ARM processors
      - Bring up new boards
      - Automate tests on real hardware
    requirements:
      - Four years of embedded C or C++
      - Comfort with an oscilloscope
      - Regulated work is an advantage

  - title: Quality Control Analyst
    region: Belfast
    category: Science and research
    type: full_time
    salaryText: £29–33k
    ageDays: 3
    deadlineDays: 26
    skills: [HPLC, Good manufacturing practice, Analytical chemistry, Quality control]
    summary: Test each batch of reagent before it leaves our factory.
    duties:
      - Run HPLC and functional tests
      - Investigate unexpected results
      - Review colleagues' records
    requirements:
      - A chemistry or biochemistry degree
      - A year in a regulated lab
      - Methodical habits

  - title: Research Placement Student
    region: Cambridge
    category: Science and research
    type: internship
    salaryText: £24k
    ageDays: 23
    deadlineDays: 40
    skills: [Molecular biology, Laboratory techniques, Data analysis]
    summary: Spend your placement year on a project of your own, with a scientist as your supervisor.
    duties:
      - Plan and run experiments
      - Present at lab meetings
      - Write a final report
    requirements:
      - Two years of a bioscience degree
      - Some practical lab work
      - Plenty of questions
