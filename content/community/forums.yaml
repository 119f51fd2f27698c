forums:
  - id: general
    title: General eye care
    description: Everyday clinic questions, emergencies, coding and running a practice
  - id: cornea
    title: Cornea
    description: Dry eye, keratitis, ectasia, grafts and the ocular surface
  - id: cataract
    title: Cataract and refractive
    description: Biometry, lens choice, laser vision correction and complications
  - id: glaucoma
    title: Glaucoma
    description: Discs, fields, OCT, drops, laser and surgery
  - id: retina
    title: Retina and uveitis
    description: Medical and surgical retina, inflammation and intraocular tumors
  - id: neuro
    title: Neuro-ophthalmology
    description: Optic nerve, pupils, double vision and field loss
  - id: pediatrics
    title: Pediatrics and strabismus
    description: Amblyopia, ocular motility, myopia control and ROP
  - id: oculoplastics
    title: Oculoplastics
    description: Eyelids, tear drainage, the orbit and thyroid eye disease
  - id: optometry
    title: Optics and contact lenses
    description: Refraction, binocular vision, specialty lenses and low vision
  - id: students
    title: Students and residents
    description: Exams, clinical skills and first nights on call
