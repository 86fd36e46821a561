# An SMSC on Net::SMPP. It prints its port, then each complete text as a JSON line. It reports every
# segment as delivered, and echoes each text with 16-bit concatenation, last segment first.
use strict;
use warnings;
use Encode qw(decode encode);
use JSON::PP;
use Net::SMPP;

use constant {BIND_TRANSCEIVER => 0x09, SUBMIT_SM => 0x04, UNBIND => 0x06, INVALID_PASSWORD => 0x0E};
use constant {ESM_RECEIPT => 0x04, ESM_HEADER => 0x40, UCS2 => 8, ECHO_SEGMENT_BYTES => 130};

$| = 1;
my $listener = Net::SMPP->new_listen('127.0.0.1', port => 0, async => 1) or die "listen: $!";
print $listener->sockport, "\n";
my $client = $listener->accept or die "accept: $!";
my ($message_count, @segments) = (0);

sub send_to_company {
    my ($request, %fields) = @_;
    $client->deliver_sm(
        source_addr_ton => 1, source_addr_npi => 1, source_addr => $request->{destination_addr},
        dest_addr_ton => 1, dest_addr_npi => 1, destination_addr => $request->{source_addr},
        async => 1, %fields,
    );
}

sub echo_text {
    my ($request, $text) = @_;
    my @parts = unpack '(a' . ECHO_SEGMENT_BYTES . ')*', encode('UTF-16BE', $text);
    for my $number (reverse 1 .. @parts) {
        my $header = pack 'CCCnCC', 6, 8, 4, 1000 + $message_count, scalar @parts, $number;
        send_to_company($request, esm_class => ESM_HEADER, data_coding => UCS2, short_message => $header . $parts[$number - 1]);
    }
}

sub handle_submission {
    my ($request) = @_;
    my $id = sprintf '%08X', 0xAB00 + ++$message_count;
    $client->submit_sm_resp(seq => $request->{seq}, message_id => $id);
    send_to_company($request, esm_class => ESM_RECEIPT, short_message => "id:$id sub:001 dlvrd:001 stat:DELIVRD err:000 text:");

    my ($content, $total) = ($request->{short_message}, 1);
    ($total, $content) = unpack 'x4 C x a*', $content if $request->{esm_class} & ESM_HEADER;
    push @segments, decode($request->{data_coding} == UCS2 ? 'UTF-16BE' : 'gsm0338', $content, Encode::FB_CROAK);
    return if @segments < $total;
    my $text = join '', splice @segments;
    print encode_json({to => $request->{destination_addr}, text => $text, segmentCount => $total + 0}), "\n";
    echo_text($request, $text);
}

while (my $request = $client->read_pdu) {
    if ($request->{cmd} == BIND_TRANSCEIVER) {
        my $status = $request->{password} eq 'secret' ? 0 : INVALID_PASSWORD;
        $client->bind_transceiver_resp(seq => $request->{seq}, status => $status, system_id => 'perl');
    } elsif ($request->{cmd} == SUBMIT_SM) {
        handle_submission($request);
    } elsif ($request->{cmd} == UNBIND) {
        $client->unbind_resp(seq => $request->{seq});
    }
}
