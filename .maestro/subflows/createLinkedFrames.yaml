# From a fresh install, sketches on "Frame 1" and links the middle of the screen to a new "Frame 2".
appId: app.nibfolio
---
- launchApp:
    clearState: true
- tapOn: New design notebook
- assertVisible: Frame 1, start frame
- swipe:
    start: 42%, 50%
    end: 58%, 50%
- assertVisible:
    text: Undo
    enabled: true
- tapOn: Link
- swipe:
    start: 40%, 44%
    end: 60%, 56%
- assertVisible: Link to
- tapOn: New frame
- assertVisible: Link to Frame 2
