appId: app.nibfolio
name: A linked sketch plays, and a swipe goes back
---
- runFlow: subflows/createLinkedFrames.yaml
- tapOn: Play
- assertVisible: Playing Frame 1
- tapOn: Go to Frame 2
- assertVisible: Playing Frame 2
- swipe:
    start: 30%, 70%
    end: 80%, 70%
- assertVisible: Playing Frame 1
- tapOn: Close prototype
- assertVisible: Link to Frame 2
