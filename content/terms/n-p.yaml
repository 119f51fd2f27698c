updated: 2027-01-09
items:
  - id: term-nanophthalmos
    title: Nanophthalmos
    summary: A short but otherwise formed eye with thick sclera and high hyperopia, prone to angle closure and uveal effusion.
    conditionIds: [chronic-angle-closure-and-narrow-angles]
  - id: term-nasal-step
    title: Nasal step
    summary: A difference in sensitivity across the horizontal meridian of the nasal field, an early glaucomatous defect.
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-nasolacrimal-duct
    title: Nasolacrimal duct
    summary: The passage from the lacrimal sac to the inferior meatus of the nose.
    aliases: [tear duct]
    conditionIds: [nasolacrimal-duct-obstruction]
  - id: term-near-point-of-convergence
    title: Near point of convergence
    summary: The closest point at which both eyes can hold a single image.
    conditionIds: [convergence-insufficiency]
  - id: term-near-reflex
    title: Near reflex
    summary: The triad of accommodation, convergence and miosis on looking at a near target.
    aliases: [near triad]
    conditionIds: [adie-tonic-pupil]
  - id: term-neovascularization
    title: Neovascularization
    summary: Growth of fragile new vessels, usually driven by ischemia, on the disc, retina, iris or cornea.
    aliases: [neovascularisation, new vessels]
    conditionIds: [proliferative-diabetic-retinopathy, neovascular-glaucoma]
  - id: term-neuroretinal-rim
    title: Neuroretinal rim
    summary: The axon tissue between the edge of the optic cup and the disc margin.
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-neuroretinitis
    title: Neuroretinitis
    summary: Disc swelling followed by a macular star, most often from Bartonella. It does not predict multiple sclerosis.
    aliases: [cat-scratch disease]
  - id: term-nuclear-sclerosis
    title: Nuclear sclerosis
    summary: Age-related hardening and yellowing of the lens nucleus, often with a myopic shift.
    aliases: [brunescence]
    conditionIds: [cataract]
  - id: term-null-point
    title: Null point
    summary: The direction of gaze in which nystagmus is least, often held with a head turn.
    aliases: [null zone]
    conditionIds: [nystagmus]
  - id: term-nyctalopia
    title: Nyctalopia
    summary: Poor vision in dim light, from rod disease or vitamin A deficiency.
    aliases: [night blindness]
    conditionIds: [retinitis-pigmentosa]
  - id: term-ocular-dominance
    title: Ocular dominance
    summary: The preference for one eye in sighting or in binocular viewing.
    aliases: [dominant eye]
  - id: term-oculocardiac-reflex
    title: Oculocardiac reflex
    summary: Bradycardia, nausea or syncope from traction on an eye muscle or pressure on the globe, through the trigeminal and vagus nerves.
    conditionIds: [orbital-fracture]
  - id: term-operculum
    title: Operculum
    summary: A plug of retina pulled free from a hole and suspended in the vitreous above it.
    aliases: [operculated hole]
    conditionIds: [retinal-tear]
  - id: term-ophthalmoplegia
    title: Ophthalmoplegia
    summary: Paralysis of the extraocular muscles (external), or of the pupil and ciliary muscle (internal).
    aliases: [ophthalmoparesis]
    conditionIds: [cavernous-sinus-syndrome]
  - id: term-optic-atrophy
    title: Optic atrophy
    summary: Pallor of the disc from axon loss, visible about 4 to 6 weeks after the injury.
    aliases: [disc pallor, pale disc]
  - id: term-optic-chiasm
    title: Optic chiasm
    summary: The junction above the pituitary where fibers from each nasal retina cross.
    aliases: [optic chiasma]
    conditionIds: [chiasmal-compression-and-pituitary-apoplexy]
  - id: term-optic-disc
    title: Optic disc
    summary: The visible head of the optic nerve, about 1.5 to 1.9 mm across, with no photoreceptors.
    aliases: [optic disk, optic nerve head]
  - id: term-optic-nerve-hypoplasia
    title: Optic nerve hypoplasia
    summary: A congenitally small disc with a double-ring sign. It can accompany midline brain and pituitary defects.
    aliases: [septo-optic dysplasia]
  - id: term-optic-pit
    title: Optic pit
    summary: A small congenital excavation, usually in the temporal disc, that can lead to serous macular detachment.
  - id: term-optic-radiations
    title: Optic radiations
    summary: The fibers from the lateral geniculate nucleus to the visual cortex, through the temporal and parietal lobes.
    conditionIds: [homonymous-hemianopia]
  - id: term-optical-coherence-tomography
    title: Optical coherence tomography
    summary: Cross-sectional imaging by interference of near-infrared light, with an axial resolution of about 5 µm.
  - id: term-optociliary-shunt-vessels
    title: Optociliary shunt vessels
    summary: Disc collaterals that drain retinal blood to the choroid, after vein occlusion or with a nerve sheath meningioma.
    aliases: [disc collaterals]
    conditionIds: [central-retinal-vein-occlusion]
  - id: term-optokinetic-nystagmus
    title: Optokinetic nystagmus
    summary: The normal alternation of pursuit and corrective saccades evoked by a moving pattern.
  - id: term-optotype
    title: Optotype
    summary: A standardized letter or symbol used to measure acuity.
  - id: term-ora-serrata
    title: Ora serrata
    summary: The scalloped front edge of the retina, where it meets the pars plana.
  - id: term-orbicularis-oculi
    title: Orbicularis oculi
    summary: The muscle that closes the lids, supplied by the facial nerve.
    conditionIds: [facial-nerve-palsy]
  - id: term-orbit
    title: Orbit
    summary: The socket of seven bones that holds the eye, about 30 mL in volume.
    aliases: [eye socket]
    conditionIds: [orbital-fracture]
  - id: term-orbital-apex-syndrome
    title: Orbital apex syndrome
    summary: Optic neuropathy with palsies of nerves III, IV and VI and loss of V1 sensation.
    conditionIds: [rhino-orbital-mucormycosis, cavernous-sinus-syndrome]
  - id: term-orbital-septum
    title: Orbital septum
    summary: The fibrous sheet from the orbital rim to the lids that divides preseptal tissue from the orbit.
    conditionIds: [preseptal-cellulitis, orbital-cellulitis]
  - id: term-orthokeratology
    title: Orthokeratology
    summary: Overnight wear of rigid lenses that temporarily flatten the central cornea to correct myopia.
    aliases: [ortho-k]
    conditionIds: [myopia]
  - id: term-orthophoria
    title: Orthophoria
    summary: Alignment of the eyes that holds even when fusion is interrupted.
  - id: term-orthoptics
    title: Orthoptics
    summary: The assessment and nonsurgical treatment of eye movement and binocular vision disorders.
    aliases: [orthoptist]
  - id: term-oscillopsia
    title: Oscillopsia
    summary: The illusion that the surroundings are moving, from acquired nystagmus or vestibular loss.
    conditionIds: [nystagmus]
  - id: term-pachychoroid
    title: Pachychoroid
    summary: A thick choroid with dilated outer vessels and a thinned choriocapillaris.
    conditionIds: [central-serous-chorioretinopathy]
  - id: term-pachymetry
    title: Pachymetry
    summary: Measurement of corneal thickness.
    conditionIds: [ocular-hypertension, fuchs-endothelial-dystrophy]
  - id: term-palinopsia
    title: Palinopsia
    summary: Persistence or recurrence of an image after the object is gone, from migraine, drugs or a posterior cerebral lesion.
  - id: term-palpebral-fissure
    title: Palpebral fissure
    summary: The opening between the lids, about 10 mm high and 30 mm wide in adults.
    aliases: [palpebral aperture]
  - id: term-pannus
    title: Pannus
    summary: Superficial fibrovascular tissue that grows from the limbus onto the cornea.
    conditionIds: [chlamydial-conjunctivitis-and-trachoma, ocular-rosacea]
  - id: term-panophthalmitis
    title: Panophthalmitis
    summary: Purulent infection of every coat of the eye, extending into the orbit.
    conditionIds: [endophthalmitis]
  - id: term-panuveitis
    title: Panuveitis
    summary: Inflammation of the anterior chamber, vitreous and retina or choroid, with no one site predominant.
    conditionIds: [behcet-disease, vogt-koyanagi-harada-disease, sympathetic-ophthalmia]
  - id: term-papillae
    title: Papillae
    summary: Raised conjunctival bumps, each with a central vessel, seen in allergy, bacterial infection and lens wear.
    aliases: [papillary reaction, cobblestones]
    conditionIds: [giant-papillary-conjunctivitis, vernal-and-atopic-keratoconjunctivitis]
  - id: term-papillitis
    title: Papillitis
    summary: Optic neuritis with a visibly swollen disc.
    conditionIds: [optic-neuritis]
  - id: term-papillomacular-bundle
    title: Papillomacular bundle
    summary: The fine axons that run from the fovea to the temporal disc, vulnerable to toxins and mitochondrial disease.
    conditionIds: [toxic-and-nutritional-optic-neuropathy]
  - id: term-pars-plana
    title: Pars plana
    summary: The flat posterior part of the ciliary body. Needles enter through it, 3.5 to 4 mm behind the limbus in adults.
    conditionIds: [intermediate-uveitis]
  - id: term-pellucid-marginal-degeneration
    title: Pellucid marginal degeneration
    summary: A band of inferior peripheral corneal thinning with protrusion above it, causing against-the-rule astigmatism.
    conditionIds: [keratoconus]
  - id: term-penalization
    title: Penalization
    summary: Blurring the better eye with atropine or a lens to treat amblyopia.
    aliases: [penalisation]
    conditionIds: [amblyopia]
  - id: term-perimetry
    title: Perimetry
    summary: Measurement of the visual field with stationary (static) or moving (kinetic) targets.
    aliases: [visual field test]
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-peripapillary-atrophy
    title: Peripapillary atrophy
    summary: Thinning of the pigment epithelium and choroid around the disc. Its beta zone is associated with glaucoma.
    aliases: [parapapillary atrophy]
  - id: term-persistent-fetal-vasculature
    title: Persistent fetal vasculature
    summary: Failure of the hyaloid system to regress, usually in one small eye, leaving a retrolental plaque and stalk.
    aliases: [persistent hyperplastic primary vitreous]
    conditionIds: [congenital-cataract]
  - id: term-phacodonesis
    title: Phacodonesis
    summary: Trembling of the lens with eye movement, a sign of weak zonules.
    conditionIds: [pseudoexfoliation-syndrome, ectopia-lentis]
  - id: term-phacoemulsification
    title: Phacoemulsification
    summary: Cataract removal by ultrasonic fragmentation and aspiration through a small incision.
    aliases: [phaco, cataract surgery]
    conditionIds: [cataract]
  - id: term-phakic
    title: Phakic
    summary: Having the natural lens in place.
  - id: term-phlyctenule
    title: Phlyctenule
    summary: A limbal or conjunctival nodule caused by delayed hypersensitivity, usually to staphylococci or tuberculosis.
    aliases: [phlycten, phlyctenulosis]
    conditionIds: [blepharitis]
  - id: term-phoria
    title: Phoria
    summary: A latent deviation that appears only when fusion is interrupted.
    aliases: [heterophoria, latent squint]
  - id: term-phoropter
    title: Phoropter
    summary: An instrument that holds dials of lenses and prisms for subjective refraction.
    aliases: [refractor head]
  - id: term-photocoagulation
    title: Photocoagulation
    summary: A therapeutic thermal burn made by laser light absorbed in pigment or blood.
    conditionIds: [proliferative-diabetic-retinopathy, retinal-tear]
  - id: term-photophobia
    title: Photophobia
    summary: Pain or discomfort caused by light.
    aliases: [light sensitivity]
    conditionIds: [anterior-uveitis]
  - id: term-photopic
    title: Photopic
    summary: Relating to daylight vision, mediated by cones.
  - id: term-photopsia
    title: Photopsia
    summary: Perceived flashes with no light source, from retinal traction, outer retinal disease or migraine.
    aliases: [flashes, flashing lights, phosphenes]
    conditionIds: [posterior-vitreous-detachment, retinal-tear, migraine-with-aura]
  - id: term-photostress-test
    title: Photostress test
    summary: Timing the recovery of acuity after 10 seconds of bright light. Slow recovery points to the macula, not the nerve.
  - id: term-phthisis-bulbi
    title: Phthisis bulbi
    summary: A shrunken, soft, disorganized and blind eye.
    aliases: [phthisical eye]
  - id: term-pigment-epithelial-detachment
    title: Pigment epithelial detachment
    summary: Separation of the retinal pigment epithelium from Bruch membrane by fluid, drusen, blood or fibrovascular tissue.
    conditionIds: [neovascular-age-related-macular-degeneration, central-serous-chorioretinopathy]
  - id: term-pinhole
    title: Pinhole
    summary: An aperture of about 1.2 mm that narrows the blur circle. Better acuity through it suggests an optical cause.
    aliases: [pinhole acuity]
  - id: term-plateau-iris
    title: Plateau iris
    summary: A narrow angle with a flat iris and a fairly deep central chamber, caused by forward-set ciliary processes.
    conditionIds: [chronic-angle-closure-and-narrow-angles]
  - id: term-plica-semilunaris
    title: Plica semilunaris
    summary: The crescent of conjunctiva just lateral to the caruncle.
  - id: term-pneumatic-retinopexy
    title: Pneumatic retinopexy
    summary: Repair of a detachment with an intravitreal gas bubble, positioning, and laser or cryopexy.
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: term-poliosis
    title: Poliosis
    summary: Patchy whitening of the lashes, brows or hair.
    conditionIds: [vogt-koyanagi-harada-disease]
  - id: term-polycoria
    title: Polycoria
    summary: More than one pupillary opening in an iris.
  - id: term-posterior-chamber
    title: Posterior chamber
    summary: The aqueous-filled space behind the iris and in front of the vitreous.
  - id: term-posterior-embryotoxon
    title: Posterior embryotoxon
    summary: A prominent, forward-displaced Schwalbe line. It is common in normal eyes and typical of Axenfeld-Rieger and Alagille syndromes.
  - id: term-prism-diopter
    title: Prism diopter
    summary: The prism power that deflects light 1 cm at 1 m, about 0.57 degrees.
    aliases: [prism dioptre]
  - id: term-progressive-lens
    title: Progressive lens
    summary: A spectacle lens whose power increases smoothly from the distance zone to the reading zone.
    aliases: [varifocal, no-line bifocal]
    conditionIds: [presbyopia]
  - id: term-proliferative-vitreoretinopathy
    title: Proliferative vitreoretinopathy
    summary: Contractile membranes on and under a detached retina, the main cause of failed repair.
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: term-proptosis
    title: Proptosis
    summary: Forward displacement of the globe.
    aliases: [exophthalmos, bulging eye]
    conditionIds: [thyroid-eye-disease, orbital-cellulitis]
  - id: term-protan
    title: Protan
    summary: A red-green color defect from absent or shifted long-wavelength cone pigment. Reds look dim.
    aliases: [protanopia, protanomaly]
    conditionIds: [color-vision-deficiency]
  - id: term-pseudodendrite
    title: Pseudodendrite
    summary: A raised branching epithelial lesion without terminal bulbs, seen in zoster, Acanthamoeba infection and healing abrasions.
    conditionIds: [herpes-zoster-ophthalmicus, acanthamoeba-keratitis]
  - id: term-pseudoisochromatic-plates
    title: Pseudoisochromatic plates
    summary: Dot patterns whose figure differs from its background only in hue, used to screen color vision.
    conditionIds: [color-vision-deficiency]
  - id: term-pseudomembrane
    title: Pseudomembrane
    summary: Coagulated exudate on the conjunctiva that peels off with little bleeding. A true membrane leaves a raw surface.
    conditionIds: [viral-conjunctivitis, stevens-johnson-syndrome]
  - id: term-pseudopapilledema
    title: Pseudopapilledema
    summary: An elevated disc without axonal swelling, from drusen, crowding or tilt.
    aliases: [pseudopapilloedema]
    conditionIds: [optic-disc-drusen]
  - id: term-pseudophakia
    title: Pseudophakia
    summary: The state of having an implant in place of the natural lens.
    aliases: [pseudophakic]
  - id: term-pseudostrabismus
    title: Pseudostrabismus
    summary: Apparent misalignment, often from epicanthal folds, with symmetric light reflexes and a normal cover test.
    aliases: [pseudoesotropia]
    conditionIds: [esotropia]
  - id: term-punctate-epithelial-erosions
    title: Punctate epithelial erosions
    summary: Pinpoint corneal defects that stain with fluorescein. Their distribution suggests the cause.
    aliases: [punctate keratopathy]
    conditionIds: [dry-eye-disease, exposure-keratopathy]
  - id: term-punctum
    title: Punctum
    summary: The opening of the tear drainage system on the medial margin of each lid.
    aliases: [puncta]
  - id: term-pupil
    title: Pupil
    summary: The opening in the iris, about 2 to 4 mm in bright light and 4 to 8 mm in the dark.
  - id: term-pupillary-block
    title: Pupillary block
    summary: Obstruction of aqueous flow between the iris and lens, which bows the iris forward and closes the angle.
    aliases: [pupil block]
    conditionIds: [acute-angle-closure-glaucoma]
  - id: term-pursuit
    title: Pursuit
    summary: The slow eye movement that keeps a moving target on the fovea.
    aliases: [smooth pursuit]
  - id: term-pyogenic-granuloma
    title: Pyogenic granuloma
    summary: A fleshy red mass of granulation tissue that grows quickly after a chalazion, surgery or injury.
    conditionIds: [chalazion-and-hordeolum]
