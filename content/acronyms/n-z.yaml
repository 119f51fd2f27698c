updated: 2027-01-09
items:
  - id: acronym-naion
    title: NAION
    summary: Nonarteritic anterior ischemic optic neuropathy
    aliases: [NA-AION]
    conditionIds: [nonarteritic-anterior-ischemic-optic-neuropathy]
  - id: acronym-nibut
    title: NIBUT
    summary: Noninvasive tear break-up time
    aliases: [NITBUT]
    conditionIds: [dry-eye-disease]
  - id: acronym-nldo
    title: NLDO
    summary: Nasolacrimal duct obstruction
    conditionIds: [nasolacrimal-duct-obstruction]
  - id: acronym-nlp
    title: NLP
    summary: No light perception
    aliases: [NPL]
  - id: acronym-nmosd
    title: NMOSD
    summary: Neuromyelitis optica spectrum disorder, linked to aquaporin-4 antibody
    aliases: [NMO]
    conditionIds: [optic-neuritis]
  - id: acronym-npc
    title: NPC
    summary: Near point of convergence
    conditionIds: [convergence-insufficiency]
  - id: acronym-npdr
    title: NPDR
    summary: Nonproliferative diabetic retinopathy
    conditionIds: [nonproliferative-diabetic-retinopathy]
  - id: acronym-npo
    title: NPO
    summary: Nothing by mouth (nil per os)
    aliases: [NBM]
  - id: acronym-ns
    title: NS
    summary: Nuclear sclerosis; normal saline
    aliases: [NSC]
    conditionIds: [cataract]
  - id: acronym-ntg
    title: NTG
    summary: Normal-tension glaucoma
    conditionIds: [normal-tension-glaucoma]
  - id: acronym-nva
    title: NVA
    summary: Neovascularization of the angle; near visual acuity
    conditionIds: [neovascular-glaucoma]
  - id: acronym-nvd
    title: NVD
    summary: Neovascularization on or within one disc diameter of the disc
    conditionIds: [proliferative-diabetic-retinopathy]
  - id: acronym-nve
    title: NVE
    summary: Neovascularization elsewhere in the retina
    conditionIds: [proliferative-diabetic-retinopathy]
  - id: acronym-nvg
    title: NVG
    summary: Neovascular glaucoma
    conditionIds: [neovascular-glaucoma]
  - id: acronym-nvi
    title: NVI
    summary: Neovascularization of the iris
    conditionIds: [neovascular-glaucoma]
  - id: acronym-ocp
    title: OCP
    summary: Ocular cicatricial pemphigoid; oral contraceptive pill
    conditionIds: [mucous-membrane-pemphigoid]
  - id: acronym-oct
    title: OCT
    summary: Optical coherence tomography, spectral-domain (SD) or swept-source (SS)
    aliases: [SD-OCT, SS-OCT]
  - id: acronym-octa
    title: OCTA
    summary: Optical coherence tomography angiography
    aliases: [OCT-A]
  - id: acronym-od
    title: OD
    summary: Right eye (oculus dexter); Doctor of Optometry. On a British prescription it means once daily, so write it out
    aliases: [RE]
  - id: acronym-oht
    title: OHT
    summary: Ocular hypertension
    aliases: [OHTN]
    conditionIds: [ocular-hypertension]
  - id: acronym-ohts
    title: OHTS
    summary: Ocular Hypertension Treatment Study
    conditionIds: [ocular-hypertension]
  - id: acronym-ois
    title: OIS
    summary: Ocular ischemic syndrome
    conditionIds: [ocular-ischemic-syndrome]
  - id: acronym-okn
    title: OKN
    summary: Optokinetic nystagmus
  - id: acronym-onh
    title: ONH
    summary: Optic nerve head; optic nerve hypoplasia
  - id: acronym-onsf
    title: ONSF
    summary: Optic nerve sheath fenestration
    conditionIds: [idiopathic-intracranial-hypertension]
  - id: acronym-os
    title: OS
    summary: Left eye (oculus sinister)
    aliases: [LE]
  - id: acronym-osdi
    title: OSDI
    summary: Ocular Surface Disease Index, a symptom questionnaire
    conditionIds: [dry-eye-disease]
  - id: acronym-ossn
    title: OSSN
    summary: Ocular surface squamous neoplasia
    conditionIds: [ocular-surface-squamous-neoplasia]
  - id: acronym-ots
    title: OTS
    summary: Ocular Trauma Score
    conditionIds: [open-globe-injury]
  - id: acronym-ou
    title: OU
    summary: Both eyes (oculus uterque)
  - id: acronym-ovd
    title: OVD
    summary: Ophthalmic viscosurgical device
    aliases: [viscoelastic]
  - id: acronym-pacg
    title: PACG
    summary: Primary angle-closure glaucoma. PAC is closure without neuropathy, and PACS a suspect
    aliases: [PAC, PACS]
    conditionIds: [chronic-angle-closure-and-narrow-angles]
  - id: acronym-pal
    title: PAL
    summary: Progressive addition lens
  - id: acronym-pam
    title: PAM
    summary: Primary acquired melanosis; potential acuity meter
  - id: acronym-pamm
    title: PAMM
    summary: Paracentral acute middle maculopathy
  - id: acronym-pas
    title: PAS
    summary: Peripheral anterior synechiae; periodic acid-Schiff stain
  - id: acronym-pbk
    title: PBK
    summary: Pseudophakic bullous keratopathy
  - id: acronym-pciol
    title: PCIOL
    summary: Posterior chamber intraocular lens
    aliases: [PC IOL]
  - id: acronym-pco
    title: PCO
    summary: Posterior capsule opacification
    conditionIds: [posterior-capsule-opacification]
  - id: acronym-pcr
    title: PCR
    summary: Posterior capsule rupture; polymerase chain reaction
  - id: acronym-pcv
    title: PCV
    summary: Polypoidal choroidal vasculopathy
    conditionIds: [neovascular-age-related-macular-degeneration]
  - id: acronym-pd
    title: PD
    summary: Pupillary distance; prism diopter
    aliases: [IPD]
  - id: acronym-pdr
    title: PDR
    summary: Proliferative diabetic retinopathy
    conditionIds: [proliferative-diabetic-retinopathy]
  - id: acronym-pds
    title: PDS
    summary: Pigment dispersion syndrome; port delivery system
    conditionIds: [pigment-dispersion-syndrome]
  - id: acronym-pdt
    title: PDT
    summary: Photodynamic therapy
  - id: acronym-ped
    title: PED
    summary: Pigment epithelial detachment; persistent epithelial defect
  - id: acronym-pee
    title: PEE
    summary: Punctate epithelial erosions
  - id: acronym-perrla
    title: PERRLA
    summary: Pupils equal, round and reactive to light and accommodation
    aliases: [PERRL]
  - id: acronym-pf
    title: PF
    summary: Preservative-free; Pred Forte; palpebral fissure. Write it out on a prescription
  - id: acronym-pfat
    title: PFAT
    summary: Preservative-free artificial tears
    aliases: [PFATs]
  - id: acronym-pfv
    title: PFV
    summary: Persistent fetal vasculature
    aliases: [PHPV]
  - id: acronym-ph
    title: PH
    summary: Pinhole. PHNI means no improvement with it
    aliases: [PHNI, NIPH]
  - id: acronym-pi
    title: PI
    summary: Peripheral iridotomy or iridectomy
  - id: acronym-pic
    title: PIC
    summary: Punctate inner choroidopathy
    conditionIds: [white-dot-syndromes]
  - id: acronym-pion
    title: PION
    summary: Posterior ischemic optic neuropathy
  - id: acronym-pkp
    title: PKP
    summary: Penetrating keratoplasty
    aliases: [PK]
    conditionIds: [corneal-graft-rejection]
  - id: acronym-po
    title: PO
    summary: By mouth (per os)
    aliases: [p.o.]
  - id: acronym-poag
    title: POAG
    summary: Primary open-angle glaucoma
    aliases: [COAG]
    conditionIds: [primary-open-angle-glaucoma]
  - id: acronym-pod
    title: POD
    summary: Postoperative day; POW and POM count weeks and months
  - id: acronym-pohs
    title: POHS
    summary: Presumed ocular histoplasmosis syndrome
  - id: acronym-ppa
    title: PPA
    summary: Peripapillary atrophy
  - id: acronym-ppv
    title: PPV
    summary: Pars plana vitrectomy
  - id: acronym-prk
    title: PRK
    summary: Photorefractive keratectomy
    conditionIds: [refractive-surgery-complications]
  - id: acronym-prn
    title: PRN
    summary: As needed (pro re nata)
    aliases: [p.r.n.]
  - id: acronym-prp
    title: PRP
    summary: Panretinal photocoagulation; platelet-rich plasma
    conditionIds: [proliferative-diabetic-retinopathy]
  - id: acronym-psc
    title: PSC
    summary: Posterior subcapsular cataract
    conditionIds: [cataract]
  - id: acronym-psd
    title: PSD
    summary: Pattern standard deviation, an index of localized field loss
  - id: acronym-ptk
    title: PTK
    summary: Phototherapeutic keratectomy
  - id: acronym-puk
    title: PUK
    summary: Peripheral ulcerative keratitis
    conditionIds: [peripheral-ulcerative-keratitis]
  - id: acronym-pvd
    title: PVD
    summary: Posterior vitreous detachment
    conditionIds: [posterior-vitreous-detachment]
  - id: acronym-pvr
    title: PVR
    summary: Proliferative vitreoretinopathy
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: acronym-pxf
    title: PXF
    summary: Pseudoexfoliation. PXE is a different disease, pseudoxanthoma elasticum
    aliases: [PEX, XFS]
    conditionIds: [pseudoexfoliation-syndrome]
  - id: acronym-q1h
    title: q1h
    summary: Every hour; likewise q2h, q4h and q6h. State whether it continues overnight
    aliases: [q2h, q4h, q6h]
  - id: acronym-qam
    title: QAM
    summary: Every morning
  - id: acronym-qd
    title: QD
    summary: Once daily (quaque die). Easily misread as QID, so write "daily"
    aliases: [q.d.]
  - id: acronym-qhs
    title: QHS
    summary: Every night at bedtime (quaque hora somni)
    aliases: [hs, nocte]
  - id: acronym-qid
    title: QID
    summary: Four times daily (quater in die)
    aliases: [QDS, q.i.d.]
  - id: acronym-rapd
    title: RAPD
    summary: Relative afferent pupillary defect
    conditionIds: [optic-neuritis]
  - id: acronym-rb
    title: RB
    summary: Retinoblastoma; retrobulbar
    conditionIds: [retinoblastoma]
  - id: acronym-rce
    title: RCE
    summary: Recurrent corneal erosion
    aliases: [RCES]
    conditionIds: [recurrent-corneal-erosion]
  - id: acronym-rd
    title: RD
    summary: Retinal detachment
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: acronym-rgp
    title: RGP
    summary: Rigid gas-permeable contact lens
  - id: acronym-rk
    title: RK
    summary: Radial keratotomy
  - id: acronym-rle
    title: RLE
    summary: Refractive lens exchange
  - id: acronym-rll
    title: RLL
    summary: Right lower lid
  - id: acronym-rnfl
    title: RNFL
    summary: Retinal nerve fiber layer
    aliases: [NFL]
  - id: acronym-rop
    title: ROP
    summary: Retinopathy of prematurity
    conditionIds: [retinopathy-of-prematurity]
  - id: acronym-rp
    title: RP
    summary: Retinitis pigmentosa
    conditionIds: [retinitis-pigmentosa]
  - id: acronym-rpe
    title: RPE
    summary: Retinal pigment epithelium
  - id: acronym-rpr
    title: RPR
    summary: Rapid plasma reagin, a nontreponemal syphilis test
    conditionIds: [ocular-syphilis]
  - id: acronym-rrd
    title: RRD
    summary: Rhegmatogenous retinal detachment
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: acronym-rtc
    title: RTC
    summary: Return to clinic
  - id: acronym-rul
    title: RUL
    summary: Right upper lid
  - id: acronym-rvo
    title: RVO
    summary: Retinal vein occlusion
    conditionIds: [central-retinal-vein-occlusion, branch-retinal-vein-occlusion]
  - id: acronym-sc
    title: sc
    summary: Without correction (sine correctione). In drug orders it can mean subcutaneous or subconjunctival
  - id: acronym-scc
    title: SCC
    summary: Squamous cell carcinoma
    conditionIds: [eyelid-carcinoma]
  - id: acronym-sch
    title: SCH
    summary: Subconjunctival hemorrhage; suprachoroidal hemorrhage
    conditionIds: [subconjunctival-hemorrhage]
  - id: acronym-scl
    title: SCL
    summary: Soft contact lens
  - id: acronym-se
    title: SE
    summary: Spherical equivalent
  - id: acronym-sei
    title: SEI
    summary: Subepithelial infiltrates
    conditionIds: [viral-conjunctivitis]
  - id: acronym-sf6
    title: SF6
    summary: Sulfur hexafluoride, a tamponade gas that lasts about 2 weeks
  - id: acronym-sia
    title: SIA
    summary: Surgically induced astigmatism
  - id: acronym-sita
    title: SITA
    summary: Swedish interactive thresholding algorithm, a perimetry strategy
  - id: acronym-sjs
    title: SJS
    summary: Stevens-Johnson syndrome
    conditionIds: [stevens-johnson-syndrome]
  - id: acronym-sle
    title: SLE
    summary: Slit-lamp examination; systemic lupus erythematosus
  - id: acronym-slk
    title: SLK
    summary: Superior limbic keratoconjunctivitis
  - id: acronym-slt
    title: SLT
    summary: Selective laser trabeculoplasty
    conditionIds: [primary-open-angle-glaucoma]
  - id: acronym-smile
    title: SMILE
    summary: Small-incision lenticule extraction
  - id: acronym-so
    title: SO
    summary: Superior oblique; silicone oil; sympathetic ophthalmia
  - id: acronym-spk
    title: SPK
    summary: Superficial punctate keratitis
  - id: acronym-sr
    title: SR
    summary: Superior rectus
  - id: acronym-srf
    title: SRF
    summary: Subretinal fluid
  - id: acronym-sun
    title: SUN
    summary: Standardization of Uveitis Nomenclature
  - id: acronym-svp
    title: SVP
    summary: Spontaneous venous pulsation
  - id: acronym-tab
    title: TAB
    summary: Temporal artery biopsy
    conditionIds: [giant-cell-arteritis]
  - id: acronym-tass
    title: TASS
    summary: Toxic anterior segment syndrome
    conditionIds: [toxic-anterior-segment-syndrome]
  - id: acronym-tbut
    title: TBUT
    summary: Tear break-up time
    aliases: [TFBUT]
    conditionIds: [dry-eye-disease]
  - id: acronym-ted
    title: TED
    summary: Thyroid eye disease
    aliases: [TAO]
    conditionIds: [thyroid-eye-disease]
  - id: acronym-tia
    title: TIA
    summary: Transient ischemic attack
    conditionIds: [amaurosis-fugax]
  - id: acronym-tid
    title: TID
    summary: Three times daily (ter in die); transillumination defect
    aliases: [TDS, t.i.d.]
  - id: acronym-tm
    title: TM
    summary: Trabecular meshwork
  - id: acronym-tmh
    title: TMH
    summary: Tear meniscus height
  - id: acronym-trd
    title: TRD
    summary: Tractional retinal detachment
    conditionIds: [proliferative-diabetic-retinopathy]
  - id: acronym-ubm
    title: UBM
    summary: Ultrasound biomicroscopy
  - id: acronym-ucva
    title: UCVA
    summary: Uncorrected visual acuity
    aliases: [UDVA]
  - id: acronym-ugh
    title: UGH
    summary: Uveitis-glaucoma-hyphema syndrome, from an implant that chafes the iris
  - id: acronym-ung
    title: ung
    summary: Ointment (unguentum)
  - id: acronym-va
    title: VA
    summary: Visual acuity
  - id: acronym-vegf
    title: VEGF
    summary: Vascular endothelial growth factor
  - id: acronym-vep
    title: VEP
    summary: Visual evoked potential
    aliases: [VER]
  - id: acronym-vf
    title: VF
    summary: Visual field
  - id: acronym-vfi
    title: VFI
    summary: Visual field index, the field as a percentage of normal
  - id: acronym-vh
    title: VH
    summary: Vitreous hemorrhage
    conditionIds: [vitreous-hemorrhage]
  - id: acronym-vkc
    title: VKC
    summary: Vernal keratoconjunctivitis
    conditionIds: [vernal-and-atopic-keratoconjunctivitis]
  - id: acronym-vkh
    title: VKH
    summary: Vogt-Koyanagi-Harada disease
    conditionIds: [vogt-koyanagi-harada-disease]
  - id: acronym-vmt
    title: VMT
    summary: Vitreomacular traction
    conditionIds: [macular-hole-and-vitreomacular-traction]
  - id: acronym-vzv
    title: VZV
    summary: Varicella-zoster virus
    conditionIds: [herpes-zoster-ophthalmicus]
  - id: acronym-w4d
    title: W4D
    summary: Worth four-dot test
  - id: acronym-wnl
    title: WNL
    summary: Within normal limits
  - id: acronym-wtr
    title: WTR
    summary: With-the-rule astigmatism
    conditionIds: [astigmatism]
  - id: acronym-wtw
    title: WTW
    summary: White-to-white corneal diameter
  - id: acronym-xt
    title: XT
    summary: Exotropia. X(T) is intermittent, and a prime mark means at near
    aliases: [IXT]
    conditionIds: [exotropia]
  - id: acronym-yag
    title: YAG
    summary: Yttrium-aluminum-garnet, the 1064 nm laser for capsulotomy and iridotomy
    aliases: [Nd:YAG]
    conditionIds: [posterior-capsule-opacification]
