# These addresses have not been requested. Each feed is imported inactive, for an editor to check and activate.
feeds:
  - id: ophthalmology
    title: Ophthalmology
    category: journal
    url: https://www.aaojournal.org/current.rss
  - id: american-journal-of-ophthalmology
    title: American Journal of Ophthalmology
    category: journal
    url: https://www.ajo.com/current.rss
  - id: jama-ophthalmology
    title: JAMA Ophthalmology
    category: journal
    url: https://jamanetwork.com/rss/site_17/73.xml
  - id: british-journal-of-ophthalmology
    title: British Journal of Ophthalmology
    category: journal
    url: https://bjo.bmj.com/rss/current.xml
  - id: bmj-open-ophthalmology
    title: BMJ Open Ophthalmology
    category: journal
    url: https://bmjophth.bmj.com/rss/current.xml
  - id: eye
    title: Eye
    category: journal
    url: https://www.nature.com/eye.rss
  - id: ophthalmology-retina
    title: Ophthalmology Retina
    category: journal
    url: https://pubmed.ncbi.nlm.nih.gov/rss/journals/101695048/?limit=100&name=Ophthalmol%20Retina&utm_campaign=journals
  - id: progress-in-retinal-and-eye-research
    title: Progress in Retinal and Eye Research
    category: journal
    url: https://pubmed.ncbi.nlm.nih.gov/rss/journals/9431859/?limit=15&name=Prog%20Retin%20Eye%20Res&utm_campaign=journals
  - id: vision-research
    title: Vision Research
    category: journal
    url: https://rss.sciencedirect.com/publication/science/00426989
  - id: healio-ophthalmology
    title: Healio Ophthalmology
    category: news
    url: https://www.healio.com/sws/feed/news/ophthalmology
  - id: healio-optometry
    title: Healio Optometry
    category: news
    url: https://www.healio.com/sws/feed/news/optometry
  - id: review-of-ophthalmology
    title: Review of Ophthalmology
    category: news
    url: https://www.reviewofophthalmology.com/rss/news
  - id: ophthalmology-times
    title: Ophthalmology Times
    category: news
    url: https://www.ophthalmologytimes.com/rss
  - id: optometry-times
    title: Optometry Times
    category: news
    url: https://www.optometrytimes.com/rss
  - id: medpage-today-ophthalmology
    title: MedPage Today Ophthalmology
    category: news
    url: https://www.medpagetoday.com/rss/ophthalmology.xml
  - id: sciencedaily-eye-care
    title: ScienceDaily Eye Care
    category: news
    url: https://www.sciencedaily.com/rss/health_medicine/eye_care.xml
