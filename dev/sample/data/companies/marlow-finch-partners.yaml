name: Marlow Finch Partners
industry: Professional services
logo: { symbol: bars, color: '#3d4db7' }
about: Accountants and advisers to 2,000 growing businesses, with 240 people in London, Birmingham and Belfast.
benefits:
  - Overtime returned as time off
  - Exam fees and study leave
  - Three days a week from home
testimonials:
  - quote: I talk to founders, not only to their ledgers.
    authorRole: Audit senior
  - quote: Even January is manageable.
    authorRole: Tax adviser
jobs:
  - title: Audit Senior
    region: Birmingham
    category: Accounting and finance
    type: full_time
    salaryText: £44–50k
    ageDays: 13
    deadlineDays: 58
    skills: [Auditing, IFRS, Financial reporting, Excel, Mentoring]
    summary: Lead audits of manufacturers and charities with a turnover of up to £80 million.
    duties:
      - Plan and run fieldwork
      - Review two trainees' work
      - Discuss findings with finance directors
    requirements:
      - ACA or ACCA, or finals pending
      - Three years in audit
      - A driving licence

  - title: Payroll Administrator
    region: Belfast
    category: Accounting and finance
    type: part_time
    salaryText: £28k pro rata
    ageDays: 18
    deadlineDays: 47
    skills: [Payroll, Sage, Pensions, Data entry]
    summary: Run monthly payrolls for 60 small employers, over 25 hours a week.
    duties:
      - Process pay, leave and leavers
      - File returns and pension uploads
      - Answer clients' questions
    requirements:
      - Two years in payroll
      - Able to check a payslip by hand
      - Availability at month end

  - title: Tax Adviser
    region: London
    category: Accounting and finance
    type: full_time
    salaryText: £54–64k
    ageDays: 13
    deadlineDays: 5
    skills: [Tax, VAT, Accounting, Report writing]
    summary: Advise owners on share schemes, expansion abroad and selling up.
    duties:
      - Write advice that a founder can act on
      - Review company returns
      - Handle enquiries from HMRC
    requirements:
      - CTA or an equivalent
      - Four years in corporate tax
      - Good judgement

  - title: Business Analyst
    region: London
    category: Projects and products
    type: freelance
    salaryText: £450–520 a day
    ageDays: 12
    deadlineDays: 38
    skills: [Business analysis, Process improvement, SQL, Stakeholder management, Jira]
    summary: A six-month contract to help a wholesaler replace its order system.
    duties:
      - Map today's processes
      - Write and rank requirements
      - Plan acceptance testing
    requirements:
      - Five years of business analysis
      - One ERP replacement
      - Two days a week on site

  - title: C# .NET Developer
    region: Belfast
    category: Software development
    type: full_time
    salaryText: £48–58k
    ageDays: 19
    deadlineDays: 59
    skills: [C#, .NET, SQL Server, Azure, Angular]
    summary: Build the portal through which our clients share records and sign accounts.
    duties:
      - Develop features from database to screen
      - Connect to bookkeeping and tax services
      - Keep client data safe
    requirements:
      - Three years of C#
      - Sound SQL
      - A habit of writing tests

  - title: Bookkeeper
    region: Birmingham
    category: Accounting and finance
    type: remote
    salaryText: £28–32k
    ageDays: 12
    deadlineDays: 34
    skills: [Bookkeeping, Xero, VAT, Reconciliation, QuickBooks]
    summary: Keep the books for 25 cafés, studios and shops.
    duties:
      - Reconcile banks weekly
      - Prepare VAT returns
      - Send each owner a monthly summary
    requirements:
      - AAT level 3
      - Two years with Xero or QuickBooks
      - Friendly persistence about receipts
