# A ticket is six questions on law, then four on handling, with no two of one topic side by side.
# No question may give away another of its ticket, or stand in more than two tickets. A ticket holds
# at most one question whose answer has changed, and the first ticket holds none.

- number: 1
  questions:
    - hunting-dwelling-distance
    - transport-packing
    - use-report-to
    - defence-source-of-danger
    - licence-private-sale
    - bans-gas-weapon-kinds
    - reloading-shaved-bullet
    - ballistics-recoil
    - handling-chambering-muzzle
    - range-finish-actions

- number: 2
  questions:
    - types-ooop-cartridges
    - storage-temporary-stay
    - defence-lesser-harm-rule
    - licence-annulled-by
    - use-warning
    - licence-age-gas-sport
    - range-moving-about
    - reloading-heavy-crimp
    - ballistics-slug-range
    - handling-hand-to-inspector

- number: 3
  questions:
    - licence-registration-deadline
    - carry-lawful-occasions
    - hunting-loading-direction
    - licence-expired-documents
    - types-smoothbore-definition
    - liability-range-rules
    - ballistics-point-blank-shot
    - range-rounds-left-command
    - handling-chambered-wait
    - reloading-excess-powder

- number: 4
  questions:
    - licence-medical-reports
    - bans-long-gun-length
    - storage-club-members
    - reloading-purchase-document
    - types-burst-fire
    - liability-defence-damages
    - ballistics-sight-line
    - range-pause-command
    - care-field-strip-order
    - tactics-awaiting-police

- number: 5
  questions:
    - use-grounds
    - liability-carry-rules
    - types-magazine-capacity
    - licence-deactivated-notice
    - transport-condition
    - licence-rifle-grounds
    - handling-line-of-fire
    - reloading-striking-primer
    - ballistics-trajectory
    - range-finish-actions

- number: 6
  questions:
    - licence-bar-criminal-past
    - liability-missed-deadline
    - hunting-neighbour-distance
    - licence-limit-long-guns
    - storage-at-home
    - defence-of-another
    - range-stoppage
    - tactics-hostile-crowd
    - handling-loss-prevention
    - reloading-light-crimp

- number: 7
  questions:
    - hunting-banned-shot
    - licence-repeat-offence
    - types-gas-weapon-definition
    - licence-check-interval
    - liability-necessity-damages
    - carry-air-travel
    - reloading-bench-components
    - tactics-bystanders
    - handling-finger-position
    - range-inspection-actions

- number: 8
  questions:
    - carry-when-to-chamber
    - licence-medical-where
    - liability-excessive-defence
    - types-hunting-airgun-energy
    - bans-moving-weapon
    - licence-single-offence-term
    - range-ear-eye-protection
    - reloading-damaged-case
    - ballistics-point-blank-shot
    - care-when-to-oil

- number: 9
  questions:
    - carry-firearm-ban
    - licence-bar-conviction-kind
    - defence-harm-to-bystanders
    - licence-renewal-window
    - hunting-low-shot
    - liability-careless-storage
    - reloading-untrimmed-cases
    - handling-hammer-drop
    - range-after-stand-down
    - ballistics-trajectory

- number: 10
  questions:
    - licence-regional-age
    - types-main-parts
    - bans-accessories
    - carry-long-gun-for-defence
    - licence-smoothbore-total-limit
    - use-warning
    - ballistics-effective-distance
    - care-after-gas-rounds
    - range-inspection-actions
    - reloading-deep-primer

- number: 11
  questions:
    - hunting-banned-drive
    - bans-firearm-appearance
    - types-conversion-definition
    - carry-limited-lethality-places
    - liability-hunting-rules
    - licence-spent-conviction-subject
    - tactics-hostile-crowd
    - range-movement-drill
    - handling-finger-position
    - reloading-excess-powder

- number: 12
  questions:
    - types-ooop-definition
    - reloading-components-not-for-sale
    - carry-airgun-in-settlement
    - licence-limit-gas
    - use-warning-shot-report
    - licence-spent-conviction-gravity
    - range-order-of-actions
    - care-field-strip-order
    - ballistics-recoil
    - reloading-high-primer

- number: 13
  questions:
    - liability-shooting-in-settlement
    - hunting-banned-conduct
    - bans-cartridge-handover
    - licence-check-document
    - use-protected-persons
    - licence-storage-inspection-date
    - ballistics-slug-range
    - handling-chambered-wait
    - range-stand-down-moment
    - reloading-damaged-case

- number: 14
  questions:
    - hunting-banned-bird-shot
    - licence-change-of-address
    - types-ooop-energy
    - licence-beginner-period
    - liability-leaving-in-danger
    - carry-documents
    - ballistics-sight-line
    - range-stoppage
    - handling-hand-to-inspector
    - reloading-deep-primer

- number: 15
  questions:
    - reloading-components-handover
    - defence-chance-to-escape
    - licence-limit-traumatic
    - bans-cartridge-kinds
    - licence-age-hunting-defence
    - hunting-zeroing-place
    - range-order-of-actions
    - handling-chambering-muzzle
    - ballistics-effective-distance
    - tactics-awaiting-police

- number: 16
  questions:
    - licence-bar-without-conviction
    - carry-handgun-condition
    - bans-foreign-ooop-import
    - types-smoothbore-traumatic-energy
    - hunting-bird-shot-size
    - licence-rifle-gap
    - tactics-bystanders
    - range-pause-actions
    - handling-pump-stroke
    - reloading-high-primer
