updated: 2027-01-09
items:
  - id: journal-acta-ophthalmologica
    title: Acta Ophthalmologica
    summary: Clinical and experimental research from the Nordic societies
    publisher: Wiley
    url: https://onlinelibrary.wiley.com/journal/17553768
  - id: journal-american-journal-of-ophthalmology
    title: American Journal of Ophthalmology
    summary: Clinical studies and perspectives across the subspecialties
    aliases: [AJO]
    publisher: Elsevier
    url: https://www.ajo.com
  - id: journal-british-journal-of-ophthalmology
    title: British Journal of Ophthalmology
    summary: International clinical and laboratory research
    aliases: [BJO]
    publisher: BMJ
    url: https://bjo.bmj.com
  - id: journal-clinical-and-experimental-optometry
    title: Clinical and Experimental Optometry
    summary: Clinical optometry research and reviews, from Optometry Australia
    aliases: [CXO]
    publisher: Taylor & Francis
    url: https://www.tandfonline.com/journals/tceo20
  - id: journal-contact-lens-and-anterior-eye
    title: Contact Lens and Anterior Eye
    summary: Contact lens practice, from the British Contact Lens Association
    aliases: [CLAE]
    publisher: Elsevier
    url: https://www.contactlensjournal.com
  - id: journal-cornea
    title: Cornea
    summary: Corneal and external disease, and transplantation
    publisher: Wolters Kluwer
    url: https://journals.lww.com/corneajrnl
  - id: journal-eye
    title: Eye
    summary: Clinical research from the Royal College of Ophthalmologists
    publisher: Springer Nature
    url: https://www.nature.com/eye
  - id: journal-graefes-archive-for-clinical-and-experimental-ophthalmology
    title: Graefe's Archive for Clinical and Experimental Ophthalmology
    summary: General ophthalmology, published since 1854
    aliases: [Graefes]
    publisher: Springer Nature
    url: https://link.springer.com/journal/417
  - id: journal-investigative-ophthalmology-visual-science
    title: Investigative Ophthalmology & Visual Science
    summary: Open-access laboratory and clinical vision research
    aliases: [IOVS]
    publisher: ARVO
    url: https://iovs.arvojournals.org
  - id: journal-jama-ophthalmology
    title: JAMA Ophthalmology
    summary: Clinical trials, epidemiology and health policy
    aliases: [Archives of Ophthalmology]
    publisher: American Medical Association
    url: https://jamanetwork.com/journals/jamaophthalmology
  - id: journal-journal-of-aapos
    title: Journal of AAPOS
    summary: Pediatric ophthalmology, and strabismus at all ages
    aliases: [JAAPOS]
    publisher: Elsevier
    url: https://www.jaapos.org
  - id: journal-journal-of-cataract-refractive-surgery
    title: Journal of Cataract & Refractive Surgery
    summary: Anterior segment surgery, from ASCRS and ESCRS
    aliases: [JCRS]
    publisher: Wolters Kluwer
    url: https://journals.lww.com/jcrs
  - id: journal-journal-of-glaucoma
    title: Journal of Glaucoma
    summary: Glaucoma research from the World Glaucoma Association
    publisher: Wolters Kluwer
    url: https://journals.lww.com/glaucomajournal
  - id: journal-journal-of-neuro-ophthalmology
    title: Journal of Neuro-Ophthalmology
    summary: Visual pathway and eye movement disorders, from NANOS
    aliases: [JNO]
    publisher: Wolters Kluwer
    url: https://journals.lww.com/jneuro-ophthalmology
  - id: journal-ophthalmic-and-physiological-optics
    title: Ophthalmic and Physiological Optics
    summary: Visual optics, myopia and optometric research
    aliases: [OPO]
    publisher: College of Optometrists
    url: https://link.springer.com/journal/44402
  - id: journal-ophthalmic-plastic-and-reconstructive-surgery
    title: Ophthalmic Plastic and Reconstructive Surgery
    summary: Eyelid, lacrimal and orbital surgery, from ASOPRS
    aliases: [OPRS]
    publisher: Wolters Kluwer
    url: https://journals.lww.com/op-rs
  - id: journal-ophthalmology
    title: Ophthalmology
    summary: Major trials and clinical research, from the American Academy of Ophthalmology
    aliases: [Blue Journal]
    publisher: Elsevier
    url: https://www.aaojournal.org
  - id: journal-ophthalmology-glaucoma
    title: Ophthalmology Glaucoma
    summary: Glaucoma diagnosis and treatment, with the American Glaucoma Society
    publisher: Elsevier
    url: https://www.ophthalmologyglaucoma.org
  - id: journal-ophthalmology-retina
    title: Ophthalmology Retina
    summary: Medical and surgical retina, from the American Academy of Ophthalmology
    publisher: Elsevier
    url: https://www.ophthalmologyretina.org
  - id: journal-optometry-and-vision-science
    title: Optometry and Vision Science
    summary: Research from the American Academy of Optometry
    aliases: [OVS]
    publisher: American Academy of Optometry
    url: https://journals.lww.com/optvissci
  - id: journal-progress-in-retinal-and-eye-research
    title: Progress in Retinal and Eye Research
    summary: Long invited reviews of eye biology and disease
    aliases: [PRER]
    publisher: Elsevier
    url: https://www.sciencedirect.com/journal/progress-in-retinal-and-eye-research
  - id: journal-retina
    title: Retina
    summary: Vitreoretinal disease, imaging and surgical technique
    publisher: Wolters Kluwer
    url: https://journals.lww.com/retinajournal
  - id: journal-survey-of-ophthalmology
    title: Survey of Ophthalmology
    summary: Comprehensive clinical reviews and teaching cases
    publisher: Elsevier
    url: https://www.surveyophthalmol.com
  - id: journal-the-ocular-surface
    title: The Ocular Surface
    summary: Research and reviews on the tear film and dry eye
    publisher: Elsevier
    url: https://www.sciencedirect.com/journal/the-ocular-surface
  - id: journal-translational-vision-science-technology
    title: Translational Vision Science & Technology
    summary: Open-access work that brings research and devices to the clinic
    aliases: [TVST]
    publisher: ARVO
    url: https://tvst.arvojournals.org
