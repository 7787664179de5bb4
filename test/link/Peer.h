#pragma once

#include <doctest/doctest.h>
#include <spawn.h>
#include <sys/socket.h>
#include <sys/wait.h>
#include <unistd.h>

#include <cstdio>
#include <thread>

namespace kb::test {

template <class Condition>
void waitUntil(Condition holds) {
  for (int tries = 0; !holds(); ++tries) {
    if (tries == 30'000) FAIL("Waited a minute in vain");
    std::this_thread::sleep_for(std::chrono::milliseconds(2));
  }
}

// Runs peer.cpp as a process of its own, which ends when its input is closed.
class Peer {
 public:
  struct Answer {
    int peers;
    double tempoBpm, phase;
  };

  Peer() {
    int ends[2];
    REQUIRE(socketpair(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC, 0, ends) == 0);
    posix_spawn_file_actions_t files;
    posix_spawn_file_actions_init(&files);
    for (const int stream : {STDIN_FILENO, STDOUT_FILENO})
      posix_spawn_file_actions_adddup2(&files, ends[1], stream);
    char program[] = PEER_PROGRAM;
    char* arguments[] = {program, nullptr};
    REQUIRE(posix_spawn(&process_, program, &files, nullptr, arguments, environ) == 0);
    posix_spawn_file_actions_destroy(&files);
    close(ends[1]);
    line_ = fdopen(ends[0], "r");
  }

  ~Peer() {
    std::fclose(line_);
    waitpid(process_, nullptr, 0);
  }

  Answer ask(double atSeconds = 0, double quantum = 4, double newTempoBpm = 0) {
    dprintf(fileno(line_), "%f %f %f\n", newTempoBpm, atSeconds, quantum);
    Answer answer{};
    if (std::fscanf(line_, "%d %lf %lf", &answer.peers, &answer.tempoBpm, &answer.phase) != 3) {
      FAIL("The peer has gone");
    }
    return answer;
  }

  // The older session wins, but Link calls two that began within half a second a tie. A peer begins
  // a new session each time that it is left alone.
  void growOld() {
    waitUntil([this] { return ask().peers == 0; });
    std::this_thread::sleep_for(std::chrono::milliseconds(1000));
  }

 private:
  pid_t process_ = 0;
  std::FILE* line_;
};

}  // namespace kb::test
