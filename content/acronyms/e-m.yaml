updated: 2027-01-09
items:
  - id: acronym-ebmd
    title: EBMD
    summary: Epithelial basement membrane dystrophy
    aliases: [ABMD]
    conditionIds: [epithelial-basement-membrane-dystrophy]
  - id: acronym-ecce
    title: ECCE
    summary: Extracapsular cataract extraction
  - id: acronym-ecd
    title: ECD
    summary: Endothelial cell density
  - id: acronym-ecp
    title: ECP
    summary: Endoscopic cyclophotocoagulation; eye care professional
  - id: acronym-edi
    title: EDI
    summary: Enhanced depth imaging, an OCT mode for the choroid and optic nerve head
  - id: acronym-edof
    title: EDOF
    summary: Extended depth of focus, a type of intraocular lens
  - id: acronym-ekc
    title: EKC
    summary: Epidemic keratoconjunctivitis, caused by adenovirus
    conditionIds: [viral-conjunctivitis]
  - id: acronym-elm
    title: ELM
    summary: External limiting membrane
  - id: acronym-elp
    title: ELP
    summary: Effective lens position, in implant power formulas
  - id: acronym-eog
    title: EOG
    summary: Electro-oculogram
    conditionIds: [best-disease]
  - id: acronym-eom
    title: EOM
    summary: Extraocular muscles or movements. EOMI means that movements are intact
    aliases: [EOMI]
  - id: acronym-erg
    title: ERG
    summary: 'Electroretinogram: full-field (ffERG), multifocal (mfERG) or pattern (PERG)'
    aliases: [mfERG, ffERG]
  - id: acronym-erm
    title: ERM
    summary: Epiretinal membrane
    conditionIds: [epiretinal-membrane]
  - id: acronym-esr
    title: ESR
    summary: Erythrocyte sedimentation rate
    aliases: [sed rate]
    conditionIds: [giant-cell-arteritis]
  - id: acronym-et
    title: ET
    summary: Esotropia. E(T) is intermittent, and a prime mark means at near
    conditionIds: [esotropia]
  - id: acronym-etdrs
    title: ETDRS
    summary: Early Treatment Diabetic Retinopathy Study, and its acuity chart and severity scale
  - id: acronym-eua
    title: EUA
    summary: Examination under anesthesia
  - id: acronym-ez
    title: EZ
    summary: Ellipsoid zone
  - id: acronym-fa
    title: FA
    summary: Fluorescein angiography
    aliases: [FFA, IVFA]
  - id: acronym-faf
    title: FAF
    summary: Fundus autofluorescence
  - id: acronym-faz
    title: FAZ
    summary: Foveal avascular zone
  - id: acronym-fb
    title: FB
    summary: Foreign body
    conditionIds: [corneal-foreign-body]
  - id: acronym-fbs
    title: FBS
    summary: Foreign body sensation; fasting blood sugar
  - id: acronym-fdt
    title: FDT
    summary: Frequency-doubling technology perimetry; forced duction test
  - id: acronym-fecd
    title: FECD
    summary: Fuchs endothelial corneal dystrophy
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: acronym-fevr
    title: FEVR
    summary: Familial exudative vitreoretinopathy
  - id: acronym-flacs
    title: FLACS
    summary: Femtosecond laser-assisted cataract surgery
  - id: acronym-fta-abs
    title: FTA-ABS
    summary: Fluorescent treponemal antibody absorption test
    conditionIds: [ocular-syphilis]
  - id: acronym-ftmh
    title: FTMH
    summary: Full-thickness macular hole
    conditionIds: [macular-hole-and-vitreomacular-traction]
  - id: acronym-ga
    title: GA
    summary: Geographic atrophy; gestational age; general anesthesia
    conditionIds: [dry-age-related-macular-degeneration]
  - id: acronym-gat
    title: GAT
    summary: Goldmann applanation tonometry
  - id: acronym-gatt
    title: GATT
    summary: Gonioscopy-assisted transluminal trabeculotomy
  - id: acronym-gca
    title: GCA
    summary: Giant cell arteritis
    conditionIds: [giant-cell-arteritis]
  - id: acronym-gcc
    title: GCC
    summary: 'Ganglion cell complex: the nerve fiber, ganglion cell and inner plexiform layers'
  - id: acronym-gdd
    title: GDD
    summary: Glaucoma drainage device
  - id: acronym-ght
    title: GHT
    summary: Glaucoma hemifield test
  - id: acronym-gpa
    title: GPA
    summary: Granulomatosis with polyangiitis; guided progression analysis
  - id: acronym-gpc
    title: GPC
    summary: Giant papillary conjunctivitis
    conditionIds: [giant-papillary-conjunctivitis]
  - id: acronym-gtt
    title: gtt
    summary: Drop or drops (gutta, guttae)
    aliases: [gtts]
  - id: acronym-gvf
    title: GVF
    summary: Goldmann visual field
  - id: acronym-gvhd
    title: GVHD
    summary: Graft-versus-host disease
  - id: acronym-hcq
    title: HCQ
    summary: Hydroxychloroquine
    conditionIds: [hydroxychloroquine-retinopathy]
  - id: acronym-hla
    title: HLA
    summary: 'Human leukocyte antigen: B27 in acute anterior uveitis, A29 in birdshot, B51 in Behçet disease'
    conditionIds: [anterior-uveitis, behcet-disease]
  - id: acronym-hm
    title: HM
    summary: Hand motions, the acuity below counting fingers
    aliases: [hand movements]
  - id: acronym-hrr
    title: HRR
    summary: Hardy-Rand-Rittler color plates, which also test blue-yellow vision
  - id: acronym-hsv
    title: HSV
    summary: Herpes simplex virus
    conditionIds: [herpes-simplex-keratitis]
  - id: acronym-ht
    title: HT
    summary: Hypertropia, written RHT or LHT for the higher eye
    aliases: [RHT, LHT]
  - id: acronym-hvf
    title: HVF
    summary: Humphrey visual field
  - id: acronym-hvid
    title: HVID
    summary: Horizontal visible iris diameter
  - id: acronym-hzo
    title: HZO
    summary: Herpes zoster ophthalmicus
    conditionIds: [herpes-zoster-ophthalmicus]
  - id: acronym-icce
    title: ICCE
    summary: Intracapsular cataract extraction
  - id: acronym-ice
    title: ICE
    summary: Iridocorneal endothelial syndrome
  - id: acronym-icga
    title: ICGA
    summary: Indocyanine green angiography
  - id: acronym-icl
    title: ICL
    summary: Implantable collamer lens, a phakic implant
  - id: acronym-icp
    title: ICP
    summary: Intracranial pressure
    conditionIds: [papilledema]
  - id: acronym-ifis
    title: IFIS
    summary: Intraoperative floppy iris syndrome
  - id: acronym-iih
    title: IIH
    summary: Idiopathic intracranial hypertension
    conditionIds: [idiopathic-intracranial-hypertension]
  - id: acronym-ik
    title: IK
    summary: Interstitial keratitis
  - id: acronym-ilm
    title: ILM
    summary: Internal limiting membrane
  - id: acronym-ino
    title: INO
    summary: Internuclear ophthalmoplegia
    conditionIds: [internuclear-ophthalmoplegia]
  - id: acronym-io
    title: IO
    summary: Inferior oblique. IOOA is its overaction
    aliases: [IOOA]
  - id: acronym-iofb
    title: IOFB
    summary: Intraocular foreign body
    conditionIds: [intraocular-foreign-body]
  - id: acronym-iol
    title: IOL
    summary: Intraocular lens
  - id: acronym-iop
    title: IOP
    summary: Intraocular pressure
  - id: acronym-ipl
    title: IPL
    summary: Intense pulsed light; inner plexiform layer
  - id: acronym-ir
    title: IR
    summary: Inferior rectus; infrared
  - id: acronym-irf
    title: IRF
    summary: Intraretinal fluid
  - id: acronym-irma
    title: IRMA
    summary: Intraretinal microvascular abnormality
    conditionIds: [nonproliferative-diabetic-retinopathy]
  - id: acronym-ivi
    title: IVI
    summary: Intravitreal injection
    aliases: [IVT]
  - id: acronym-jcc
    title: JCC
    summary: Jackson cross cylinder
  - id: acronym-jia
    title: JIA
    summary: Juvenile idiopathic arthritis
    conditionIds: [juvenile-idiopathic-arthritis-uveitis]
  - id: acronym-kcn
    title: KCN
    summary: Keratoconus
    aliases: [KC]
    conditionIds: [keratoconus]
  - id: acronym-kcs
    title: KCS
    summary: Keratoconjunctivitis sicca
    conditionIds: [dry-eye-disease]
  - id: acronym-kp
    title: KP
    summary: Keratic precipitates
    aliases: [KPs]
    conditionIds: [anterior-uveitis]
  - id: acronym-lasik
    title: LASIK
    summary: Laser in situ keratomileusis
    conditionIds: [refractive-surgery-complications]
  - id: acronym-lca
    title: LCA
    summary: Leber congenital amaurosis
  - id: acronym-lhon
    title: LHON
    summary: Leber hereditary optic neuropathy
    conditionIds: [leber-hereditary-optic-neuropathy]
  - id: acronym-lll
    title: LLL
    summary: Left lower lid; also lids, lashes and lacrimal system
  - id: acronym-logmar
    title: logMAR
    summary: 'Logarithm of the minimum angle of resolution: 0 is 20/20 and 1 is 20/200'
  - id: acronym-lp
    title: LP
    summary: Light perception; lumbar puncture
    aliases: [perception of light]
  - id: acronym-lpi
    title: LPI
    summary: Laser peripheral iridotomy
    conditionIds: [acute-angle-closure-glaucoma]
  - id: acronym-lr
    title: LR
    summary: Lateral rectus
  - id: acronym-lri
    title: LRI
    summary: Limbal relaxing incision
  - id: acronym-lscd
    title: LSCD
    summary: Limbal stem cell deficiency
  - id: acronym-lul
    title: LUL
    summary: Left upper lid
  - id: acronym-ma
    title: MA
    summary: Microaneurysm
  - id: acronym-mactel
    title: MacTel
    summary: Macular telangiectasia
  - id: acronym-md
    title: MD
    summary: Mean deviation of a visual field
  - id: acronym-mewds
    title: MEWDS
    summary: Multiple evanescent white dot syndrome
    conditionIds: [white-dot-syndromes]
  - id: acronym-mg
    title: MG
    summary: Myasthenia gravis; meibomian gland; Marcus Gunn pupil
    conditionIds: [myasthenia-gravis]
  - id: acronym-mgd
    title: MGD
    summary: Meibomian gland dysfunction
    conditionIds: [meibomian-gland-dysfunction]
  - id: acronym-migs
    title: MIGS
    summary: Minimally invasive glaucoma surgery
  - id: acronym-mlf
    title: MLF
    summary: Medial longitudinal fasciculus
    conditionIds: [internuclear-ophthalmoplegia]
  - id: acronym-mmc
    title: MMC
    summary: Mitomycin C
  - id: acronym-mmp
    title: MMP
    summary: Mucous membrane pemphigoid; matrix metalloproteinase, as in the MMP-9 tear test
    conditionIds: [mucous-membrane-pemphigoid]
  - id: acronym-mnv
    title: MNV
    summary: Macular neovascularization
    conditionIds: [neovascular-age-related-macular-degeneration]
  - id: acronym-mogad
    title: MOGAD
    summary: Myelin oligodendrocyte glycoprotein antibody-associated disease
    aliases: [MOG]
    conditionIds: [optic-neuritis]
  - id: acronym-mr
    title: MR
    summary: Medial rectus; manifest refraction
    aliases: [MRx]
  - id: acronym-mrd
    title: MRD
    summary: Margin reflex distance, to the upper lid (MRD1) or lower lid (MRD2)
    aliases: [MRD1, MRD2]
    conditionIds: [ptosis]
  - id: acronym-mrv
    title: MRV
    summary: Magnetic resonance venography
    conditionIds: [papilledema]
  - id: acronym-msics
    title: MSICS
    summary: Manual small-incision cataract surgery
    aliases: [SICS]
