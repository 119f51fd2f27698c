updated: '2027-01-09'
items:
  - id: diagram-eye-cross-section
    title: Eye cross-section
    summary: Horizontal section of the right eye, seen from above. The temporal side is at the top and the nasal side at the bottom.
    aliases: [eye anatomy, globe anatomy, parts of the eye, eyeball]
    tags: [anatomy, globe]
    region: wholeEye
    conditionIds:
      [
        cataract,
        ectopia-lentis,
        open-globe-injury,
        posterior-vitreous-detachment,
        vitreous-hemorrhage,
        endophthalmitis,
        intermediate-uveitis,
        scleritis,
      ]
    body: |
      - The wall has three coats: fibrous (cornea and sclera), vascular (iris, ciliary body and choroid) and neural (retina).
      - The adult eye is about 24 mm long. Each extra millimeter adds roughly 2.5 to 3 D of myopia.
      - Intravitreal injections enter 3.5 to 4 mm behind the limbus, through the pars plana, to miss both the lens and the retina.

  - id: diagram-external-eye
    title: External eye
    summary: The right eye and eyelids from the front. The nose is to the right.
    aliases: [surface anatomy of the eye, ocular adnexa, palpebral fissure, outside of the eye]
    tags: [anatomy, eyelid, conjunctiva]
    region: eyelid
    conditionIds:
      [
        ptosis,
        ectropion,
        entropion-and-trichiasis,
        thyroid-eye-disease,
        pterygium-and-pinguecula,
        eyelid-and-canalicular-laceration,
      ]
    body: |
      - The adult palpebral fissure is about 30 mm wide and 9 to 11 mm tall.
      - The upper lid margin lies 4 to 5 mm above the corneal light reflex. Less suggests ptosis, and sclera showing above the limbus means retraction.
      - Assume that a lid laceration medial to the punctum involves the canaliculus until probing shows otherwise.

  - id: diagram-eyelid-cross-section
    title: Eyelid cross-section
    summary: Sagittal section of a partly lowered upper eyelid of either eye, with the skin to the left. The lid is drawn thicker than life to separate its layers.
    aliases: [eyelid anatomy, eyelid layers, lid lamellae, upper lid retractors]
    tags: [anatomy, eyelid, oculoplastics]
    region: eyelid
    conditionIds:
      [
        ptosis,
        chalazion-and-hordeolum,
        meibomian-gland-dysfunction,
        blepharitis,
        preseptal-cellulitis,
        orbital-cellulitis,
        eyelid-and-canalicular-laceration,
        floppy-eyelid-syndrome,
      ]
    body: |
      - The gray line divides the anterior lamella (skin and orbicularis) from the posterior lamella (tarsus and conjunctiva).
      - The third nerve opens the lid through the levator, sympathetic fibers add about 2 mm through the Müller muscle, and the seventh nerve closes it.
      - Preaponeurotic fat lies between the septum and the levator aponeurosis, so fat in a wound calls for exploration of the levator.

  - id: diagram-tear-film
    title: Tear film
    summary: Section of the tear film on the cornea, with air at the top. The insets show the source of each component. Not to scale.
    aliases: [tear film layers, precorneal tear film, tear layers]
    tags: [anatomy, dry eye, ocular surface]
    region: cornea
    conditionIds: [dry-eye-disease, meibomian-gland-dysfunction, sjogren-syndrome, exposure-keratopathy, ocular-rosacea]
    calculatorIds: [dryEye]
    body: |
      - A thin lipid layer covers one mucoaqueous gel, which older texts divide into aqueous and mucin layers.
      - Too little lipid causes evaporative dry eye and too little lacrimal secretion causes aqueous deficiency. Many patients have both.
      - A breakup time under 10 seconds indicates an unstable film.

  - id: diagram-lacrimal-system
    title: Lacrimal system
    summary: The right lacrimal gland and tear drain from the front, with the nose and maxillary sinus cut open. Arrows follow the tears.
    aliases: [lacrimal apparatus, tear duct anatomy, tear drainage, nasolacrimal system]
    tags: [anatomy, lacrimal, tearing]
    region: eyelid
    conditionIds:
      [
        nasolacrimal-duct-obstruction,
        dacryocystitis,
        eyelid-and-canalicular-laceration,
        dry-eye-disease,
        sjogren-syndrome,
        ectropion,
      ]
    body: |
      - Tears pass through the puncta, canaliculi, sac and nasolacrimal duct to the inferior meatus of the nose.
      - Blinking pumps them, so a lax lid or facial palsy causes tearing even when the drain is open.
      - On irrigation, reflux through the same punctum suggests a canalicular block. Reflux through the other punctum puts the block at the common canaliculus or beyond.

  - id: diagram-corneal-layers
    title: Corneal layers
    summary: Section of the central cornea with the tear film at the top, tilted to show the endothelium from behind. The thin layers are enlarged.
    aliases: [cornea anatomy, corneal histology, layers of the cornea]
    tags: [anatomy, cornea, histology]
    region: cornea
    conditionIds:
      [
        corneal-abrasion,
        recurrent-corneal-erosion,
        epithelial-basement-membrane-dystrophy,
        stromal-corneal-dystrophies,
        fuchs-endothelial-dystrophy,
        keratoconus,
        band-keratopathy,
        neurotrophic-keratitis,
        corneal-graft-rejection,
      ]
    body: |
      - The central cornea is about 540 to 550 µm thick and has no blood vessels.
      - The epithelium heals without a scar. Injury to Bowman layer or the stroma can leave one.
      - Endothelial cells spread rather than divide, and edema becomes likely below about 500 cells per mm².

  - id: diagram-angle-and-aqueous-flow
    title: Angle and aqueous flow
    summary: Section through an open anterior chamber angle, with the cornea at the top and the pupil to the right. Teal arrows show the trabecular route and the yellow arrow the uveoscleral route.
    aliases:
      [
        anterior chamber angle,
        iridocorneal angle,
        drainage angle,
        aqueous humor outflow,
        aqueous humour outflow,
        gonioscopy landmarks,
      ]
    tags: [anatomy, glaucoma, gonioscopy]
    region: anteriorChamber
    conditionIds:
      [
        primary-open-angle-glaucoma,
        ocular-hypertension,
        acute-angle-closure-glaucoma,
        chronic-angle-closure-and-narrow-angles,
        angle-recession-glaucoma,
        pigment-dispersion-syndrome,
        neovascular-glaucoma,
        aqueous-misdirection,
        hyphema,
      ]
    body: |
      - Aqueous flows from the ciliary processes through the pupil, then leaves mainly by the trabecular meshwork, Schlemm canal and episcleral veins.
      - From front to back, gonioscopy shows Schwalbe line, trabecular meshwork, scleral spur and ciliary body band.
      - Beta blockers and carbonic anhydrase inhibitors reduce secretion, prostaglandin analogs increase uveoscleral outflow, and miotics and rho kinase inhibitors increase trabecular outflow.

  - id: diagram-retinal-layers
    title: Retinal layers
    summary: Schematic section of the retina outside the fovea, with the vitreous at the top and the choroid at the bottom. Arrows show the direction of light.
    aliases: [retina anatomy, retinal histology, layers of the retina, rods and cones]
    tags: [anatomy, retina, histology]
    region: retina
    conditionIds:
      [
        rhegmatogenous-retinal-detachment,
        retinoschisis,
        dry-age-related-macular-degeneration,
        neovascular-age-related-macular-degeneration,
        diabetic-macular-edema,
        cystoid-macular-edema,
        central-retinal-artery-occlusion,
        central-serous-chorioretinopathy,
        epiretinal-membrane,
        retinitis-pigmentosa,
      ]
    body: |
      - Light crosses the inner layers to reach the photoreceptors. The signal returns through bipolar cells to ganglion cells.
      - The central retinal artery supplies the inner two thirds, and the choriocapillaris supplies the photoreceptors and pigment epithelium.
      - A retinal detachment separates the photoreceptors from the pigment epithelium.

  - id: diagram-fundus-landmarks-and-zones
    title: Fundus landmarks and zones
    summary: The whole right fundus as a flat chart, with the nasal side to the right. Teal circles bound the zones of retinopathy of prematurity (ROP). The insets enlarge the macula and the disc.
    aliases: [fundus anatomy, retinal map, ROP zones, posterior pole, peripheral retina]
    tags: [anatomy, retina, macula]
    region: retina
    conditionIds:
      [
        retinopathy-of-prematurity,
        retinal-tear,
        lattice-degeneration,
        rhegmatogenous-retinal-detachment,
        diabetic-macular-edema,
        choroidal-nevus,
      ]
    body: |
      - The fovea lies about 4.5 mm temporal to the center of the disc and slightly below it.
      - Vortex vein ampullae mark the equator, and the long ciliary nerves mark the horizontal meridian.
      - ROP zones are centered on the disc, from which the vessels grow. The lower the zone, the greater the risk.

  - id: diagram-extraocular-muscles-and-gaze-positions
    title: Extraocular muscles and gaze positions
    summary: The muscles of the right eye from the temporal side and from the front, above its nine positions of gaze as the examiner sees them. In the front views the nose is to the right.
    aliases: [eye muscles, EOM anatomy, cardinal positions of gaze, yoke muscles, H test]
    tags: [anatomy, strabismus, motility]
    region: orbit
    conditionIds:
      [
        third-nerve-palsy,
        fourth-nerve-palsy,
        sixth-nerve-palsy,
        thyroid-eye-disease,
        esotropia,
        exotropia,
        duane-syndrome,
        internuclear-ophthalmoplegia,
        orbital-fracture,
      ]
    body: |
      - The sixth nerve supplies the lateral rectus, the fourth the superior oblique, and the third the other four.
      - Test the vertical recti in abduction and the obliques in adduction, where each is the main elevator or depressor. These test positions differ from the muscles' actions in primary position.
      - The recti insert progressively farther from the limbus: medial 5.5 mm, inferior 6.5 mm, lateral 6.9 mm and superior 7.7 mm.

  - id: diagram-orbital-bones-and-apex
    title: Orbital bones and apex
    summary: The right orbit from the front, with the nose to the right. The inset enlarges the apex, with branches of the ophthalmic nerve in green, other nerves in yellow and veins in blue.
    aliases:
      [orbit anatomy, bony orbit, eye socket, orbital walls, superior orbital fissure contents, common tendinous ring]
    tags: [anatomy, orbit, cranial nerves]
    region: orbit
    conditionIds:
      [
        orbital-fracture,
        orbital-cellulitis,
        traumatic-optic-neuropathy,
        cavernous-sinus-syndrome,
        orbital-compartment-syndrome,
        rhino-orbital-mucormycosis,
        idiopathic-orbital-inflammation,
        thyroid-eye-disease,
      ]
    body: |
      - Seven bones form the orbit: frontal, zygomatic, maxilla, lacrimal, ethmoid, sphenoid and palatine. The floor and medial wall fracture most often.
      - A superior orbital fissure lesion affects the third, fourth, sixth and ophthalmic nerves. Added optic neuropathy makes it an orbital apex syndrome.
      - The trochlear nerve runs outside the muscle cone, so intorsion often survives a retrobulbar block.

  - id: diagram-visual-pathway-with-field-defects
    version: 2
    title: Visual pathway with field defects
    summary: The pathway from above, with the patient's right on the right. Teal fibers carry the left half of the field and orange fibers the right. The fields for lesions A to F are drawn as the patient sees them, with loss in black.
    aliases: [optic pathway, visual field localization, visual field defects, optic radiations]
    tags: [anatomy, neuro-ophthalmology, visual field]
    region: visualPathway
    conditionIds:
      [homonymous-hemianopia, chiasmal-compression-and-pituitary-apoplexy, optic-neuritis, traumatic-optic-neuropathy]
    body: |
      - A lesion in front of the chiasm affects one eye, one at the chiasm affects both temporal fields, and one behind it affects the opposite half of both fields.
      - Partial homonymous defects tend to be more congruous the farther back the lesion lies. A complete hemianopia does not localize further.
      - A defect that respects the vertical midline needs neuroimaging, and a sudden one is a stroke until proven otherwise.

  - id: diagram-pupil-pathways
    title: Pupil pathways
    summary: On the left, the light reflex from above with the left eye lit (afferent fibers yellow, parasympathetic fibers teal). On the right, the three sympathetic neurons seen from the right side.
    aliases: [pupillary light reflex, oculosympathetic pathway, parasympathetic pupil pathway, consensual reflex]
    tags: [anatomy, neuro-ophthalmology, pupil]
    region: irisAndPupil
    conditionIds: [horner-syndrome, adie-tonic-pupil, third-nerve-palsy, optic-neuritis, cavernous-sinus-syndrome]
    body: |
      - Each eye drives both Edinger-Westphal nuclei, so an afferent lesion does not cause anisocoria.
      - Anisocoria that is greater in light points to the parasympathetic pathway or the sphincter. Anisocoria that is greater in the dark points to the sympathetic pathway.
      - A painful Horner syndrome, or a third nerve palsy with a dilated pupil, needs emergency vascular imaging.

  - id: diagram-refractive-errors
    title: Refractive errors
    summary: Light from a distant object in horizontal sections of a relaxed right eye. The top row shows emmetropia and astigmatism; below are myopia and hyperopia, each beside its correction. Eye lengths are exaggerated.
    aliases: [ametropia, nearsightedness and farsightedness, short sight and long sight, ray diagram]
    tags: [optics, refraction]
    region: wholeEye
    conditionIds: [myopia, hyperopia, astigmatism, presbyopia, pathologic-myopia]
    calculatorIds: [transposition, vertexDistance]
    body: |
      - A myopic eye focuses distant light in front of the retina and needs a minus lens. A hyperopic eye focuses it behind the retina and needs a plus lens.
      - Accommodation can hide hyperopia, so refract children under cycloplegia.
      - An astigmatic eye forms two focal lines. The spherical equivalent, the sphere plus half the cylinder, puts the circle of least confusion on the retina.
