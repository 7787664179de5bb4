#pragma once

#include "midi/InputPort.h"
#include "midi/MidiClock.h"
#include "midi/OutsideInstrument.h"
#include "mixer/Mixer.h"
#include "sequencer/Sequencer.h"

namespace kb {

// Joins the sequencer to MIDI ports. The platform carries only bytes and their times.
class MidiHub {
 public:
  MidiHub(EngineContext& context, Mixer& mixer, Sequencer& sequencer);

  // Control thread.
  void handle(const wire::MidiIn& message);
  void handle(const wire::SetMidiInputs& message);
  void handle(const wire::SetMidiBindings& message) { bindings_.handle(message); }
  void handle(const wire::FindKnob& message) { bindings_.handle(message); }
  void handle(const wire::CreateDevice& message);
  void handle(const wire::SetMidiOut& message);
  void handle(const wire::DestroyNode& message);
  void handle(const wire::SetMidiClock& message);

  // Audio thread, after the sequencer has advanced.
  void sendClock() noexcept;

 private:
  EngineContext& context_;
  Mixer& mixer_;
  Sequencer& sequencer_;

  // Control thread.
  midi::Bindings bindings_;
  std::map<uint32_t, midi::InputPort> inputs_;
  std::map<Node, midi::OutsideInstrument*> instruments_;
  uint32_t lastKey_ = 0;

  midi::MidiClock clock_;  // Audio thread.
};

}  // namespace kb
