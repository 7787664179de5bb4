#include "LinkClock.h"

#include "Peer.h"
#include "SequencerRig.h"
#include "loopback.h"

namespace kb::test {
namespace {

bool isTempo(double tempoBpm, double expected) { return std::abs(tempoBpm - expected) < 0.01; }

// The sequencer on Link, with a song at 120 BPM.
struct App {
  App() {
    REQUIRE_MESSAGE(hasOnlyLoopback(), "Link runs only in a network namespace with just loopback");
    rig.startSeconds = clock.nowSeconds();
    rig.mixerFrames = 240;
    rig.outputFrames = 960;
    clock.setEnabled(true);
  }

  void waitForTempo(double tempoBpm) {
    waitUntil([&] {
      rig.renderTo(rig.context.frame + 1);
      return isTempo(rig.transport.tempoBpm, tempoBpm);
    });
  }

  std::atomic<size_t> peerCount = 0;
  std::atomic<double> toldTempoBpm = 0;
  LinkClock clock{[this](size_t count) { peerCount = count; },
                  [this](double tempoBpm) { toldTempoBpm = tempoBpm; }};
  SequencerRig rig{48'000, &clock};
};

}  // namespace

TEST_CASE("launching into a session never changes its tempo") {
  Peer peer;
  for (int launch = 0; launch < 20; ++launch) {
    peer.growOld();
    App app;
    // Songs keep opening for as long as the session is being found.
    double songTempoBpm = 120;
    waitUntil([&] {
      app.rig.send(wire::SetTempo{songTempoBpm += launch % 2 * 0.01});
      app.rig.renderTo(app.rig.context.frame + 1);
      return app.peerCount == 1 && peer.ask().peers == 1;
    });
    app.waitForTempo(97);
    CHECK(isTempo(app.toldTempoBpm, 97));
    CHECK(isTempo(peer.ask().tempoBpm, 97));
  }
}

TEST_CASE("the count of peers rises and falls, and the song's own tempo comes back") {
  auto first = std::make_unique<Peer>();
  first->growOld();
  App app;
  app.waitForTempo(97);
  {
    const Peer second;
    waitUntil([&] { return app.peerCount == 2; });
  }
  waitUntil([&] { return app.peerCount == 1; });
  first.reset();
  waitUntil([&] { return app.peerCount == 0; });
  app.waitForTempo(120);
}

TEST_CASE("a peer that joins later takes the song's tempo") {
  App app;
  app.rig.send(wire::SetTempo{133});
  waitUntil([&] {
    app.rig.renderTo(app.rig.context.frame + 1);
    return isTempo(app.toldTempoBpm, 133);
  });
  Peer peer;
  waitUntil([&] { return peer.ask().peers == 1; });
  CHECK(isTempo(peer.ask().tempoBpm, 133));
}

// Link maps any time to a beat, so the song is rendered as fast as it can be.
TEST_CASE("tempo goes both ways, downbeats agree within 3 ms, and no note is lost or doubled") {
  wire::SetTimeSignature meter;
  SUBCASE("in 4/4") { meter = {4, 4}; }
  SUBCASE("in 7/8") { meter = {7, 8}; }
  const int steps = 16 * meter.timeSigNum / meter.timeSigDen;
  const double quantum = steps / 4.0;

  Peer peer;
  peer.growOld();
  App app;
  SequencerRig& rig = app.rig;
  std::vector<SequencerRig::Note> notes;
  notes.reserve(steps);
  for (int step = 0; step < steps; ++step)
    notes.push_back({step * 240, 120, static_cast<uint8_t>(step)});
  rig.setPattern(notes, {SequencerRig::kTrack, 1, steps * 240});
  rig.setClips({{0, steps * 480}});
  rig.send(meter, wire::SetLoop{true, 0, steps * 480});
  app.waitForTempo(97);
  rig.start();

  double worstMs = 0;
  int downbeats = 0;
  const auto playAt = [&](double tempoBpm) {
    waitUntil([&] {
      return isTempo(app.clock.read({}).tempoBpm, tempoBpm) &&
             isTempo(peer.ask().tempoBpm, tempoBpm);
    });
    const int64_t fromFrame = rig.context.frame + kBlockFrames;
    rig.renderTo(fromFrame + 400'000);
    CHECK(isTempo(rig.transport.tempoBpm, tempoBpm));
    for (const auto& note : rig.all(Event::kNoteOn)) {
      if (note.pitch != 0 || note.at < fromFrame) continue;
      const double heardAt =
          rig.startSeconds + (note.at + rig.mixerFrames + rig.outputFrames) / 48'000.0;
      const double quarters = std::remainder(peer.ask(heardAt, quantum).phase, quantum);
      worstMs = std::max(worstMs, std::abs(quarters) * 60'000 / tempoBpm);
      ++downbeats;
    }
  };
  playAt(97);
  peer.ask(rig.nowSeconds() - 0.03, quantum, 151);
  playAt(151);
  rig.send(wire::ProposeTempo{83});
  app.waitForTempo(83);
  playAt(83);
  peer.ask(rig.nowSeconds() - 0.03, quantum, 60);
  playAt(60);

  MESSAGE("The worst of ", downbeats, " downbeats was off by ", worstMs, " ms");
  CHECK(downbeats >= 12);
  CHECK(worstMs < 3);
  const auto pitches = rig.pitches();
  for (size_t at = 0; at < pitches.size(); ++at) REQUIRE(pitches[at] == at % steps);
}

}  // namespace kb::test
