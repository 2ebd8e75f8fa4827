name: Paper Kite Studio
industry: Media and arts
logo: { symbol: kite, color: '#e0522d' }
about: An independent studio of 34 people. We make brands, films and podcasts for museums, charities and publishers.
benefits:
  - No unpaid pitches or weekend work
  - Summer Fridays off
  - £400 a year for books and exhibitions
testimonials:
  - quote: Juniors present their own work to clients.
    authorRole: Designer
  - quote: Freelancers are paid within a week.
    authorRole: Video editor
jobs:
  - title: Graphic Designer
    region: Glasgow
    category: Design
    type: full_time
    salaryText: £31–37k
    ageDays: 1
    deadlineDays: 50
    skills: [Graphic design, Typography, InDesign, Illustrator, Branding]
    summary: Design identities, books and exhibition graphics. Your first project is a new maritime museum.
    duties:
      - Develop ideas from sketch to artwork
      - Present to clients
      - Check proofs at the printer
    requirements:
      - A portfolio with strong typography
      - Two years in a studio
      - Openness to critique

  - title: Video Editor
    region: London
    category: Writing and media
    type: freelance
    salaryText: £340 a day
    ageDays: 5
    deadlineDays: 35
    skills: [Video editing, Premiere Pro, After Effects, Audio editing]
    summary: Cut a series of eight short documentaries about craftspeople, over about 40 days.
    duties:
      - Shape stories from long interviews
      - Grade and mix for the web
      - Deliver captioned versions
    requirements:
      - A documentary reel
      - Your own edit suite
      - One day a week in Bermondsey

  - title: Copywriter
    region: Glasgow
    category: Writing and media
    type: remote
    salaryText: £35–41k
    ageDays: 24
    deadlineDays: 44
    skills: [Copywriting, Proofreading, Branding, Content marketing]
    summary: Write names, campaigns and 60-word museum labels that people read to the end.
    duties:
      - Develop concepts with a designer
      - Write tone of voice guides
      - Edit clients' drafts kindly
    requirements:
      - Three years of professional writing
      - Range, from playful to grave
      - A dislike of jargon

  - title: Account Manager
    region: London
    category: Sales
    type: full_time
    salaryText: £38–44k
    ageDays: 20
    deadlineDays: 22
    skills: [Account management, Project management, Budgeting, Bid writing]
    summary: Keep six projects on time and six clients glad that they chose us.
    duties:
      - Write briefs, schedules and estimates
      - Run client meetings
      - Answer tenders
    requirements:
      - Three years in an agency
      - Honest conversations about money
      - A love of the arts

  - title: Podcast Producer
    region: Manchester
    category: Writing and media
    type: part_time
    salaryText: £39k pro rata
    ageDays: 16
    deadlineDays: 52
    skills: [Audio editing, Journalism, Interviewing, Research methods]
    summary: Produce a fortnightly history programme with 90,000 listeners, on three days a week.
    duties:
      - Find stories and guests
      - Record in the studio and on location
      - Edit and check facts
    requirements:
      - Two years in radio or podcasts
      - Fast, musical editing
      - Three programme ideas
