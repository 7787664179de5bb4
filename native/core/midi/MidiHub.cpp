#include "midi/MidiHub.h"

namespace kb {

MidiHub::MidiHub(EngineContext& context, Mixer& mixer, Sequencer& sequencer)
    : context_(context),
      mixer_(mixer),
      sequencer_(sequencer),
      bindings_(context.replies, sequencer.input()),
      clock_({context.reports, sequencer.hearing()}) {}

void MidiHub::handle(const wire::MidiIn& message) {
  const auto input = inputs_.find(message.port);
  if (input != inputs_.end() && input->second.receive(message.bytes, message.atSeconds)) {
    context_.replies.add(wire::MidiActivity{message.port});
  }
}

void MidiHub::handle(const wire::SetMidiInputs& message) {
  auto lost = std::exchange(inputs_, {});
  for (size_t at = 0; at < message.ports.size(); ++at) {
    const uint32_t port = message.ports[at];
    const size_t first = at * midi::kChannelCount;
    inputs_.insert(lost.extract(port));
    inputs_.try_emplace(port, port, sequencer_.input(), bindings_, lastKey_)
        .first->second.route(message.strips.subspan(first), message.chosen.subspan(first),
                             message.mpe);
  }
  for (auto& [port, input] : lost) input.releaseAll();
}

void MidiHub::handle(const wire::CreateDevice& message) {
  if (message.kind != wire::DeviceKind::kMidiOut) return;
  auto instrument = std::make_unique<midi::OutsideInstrument>(
      midi::MidiSender(context_.reports, sequencer_.hearing()));
  instruments_[message.node] = instrument.get();
  mixer_.adopt(message.node, std::move(instrument));
}

void MidiHub::handle(const wire::SetMidiOut& message) {
  const auto found = instruments_.find(message.node);
  if (found == instruments_.end()) return;
  context_.commands.post([instrument = found->second, message] {
    instrument->connect(message.port, static_cast<int>(message.channel % midi::kChannelCount));
  });
}

void MidiHub::handle(const wire::DestroyNode& message) {
  handle(wire::SetMidiOut{.node = message.node});
  instruments_.erase(message.node);
}

void MidiHub::handle(const wire::SetMidiClock& message) {
  std::vector<midi::MidiClock::Port> ports;
  ports.reserve(message.ports.size());
  for (const uint32_t port : message.ports) ports.push_back({port});
  context_.commands.post([this, ports = std::move(ports)]() mutable { clock_.swapPorts(ports); });
}

void MidiHub::sendClock() noexcept {
  for (const sequencing::Stretch& stretch : sequencer_.stretches()) clock_.play(stretch);
}

}  // namespace kb
