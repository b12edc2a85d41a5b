appId: app.nibfolio
name: A sheet, a dialog and the canvas stay usable with the keyboard open
---
- runFlow: subflows/createLinkedFrames.yaml
- swipe:
    start: 40%, 60%
    end: 60%, 68%
- tapOn:
    text: Find a frame, or name a new one
    index: 1
- inputText: Checkout
- tapOn: New frame
- assertVisible: Link to Checkout
- tapOn: More
- tapOn: Rename notebook
- eraseText
- inputText: Shop
- tapOn: Save
- assertVisible: .*Shop.*
- tapOn: Insert
- tapOn: Sticky note
- inputText: Needs a basket
- tapOn: Done
- assertVisible: .*Needs a basket
